import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecentTrackingNumbers } from '@/components/shipments/RecentTrackingNumbers';
import { ShipmentDetails } from '@/components/shipments/ShipmentDetails';
import { LookupForm } from '@/components/ui/LookupForm';
import { Screen } from '@/components/ui/Screen';
import { useShipmentLookup } from '@/hooks/shipments/use-shipment-lookup';
import { useLocale } from '@/hooks/use-locale';

export default function ShipmentsScreen(): ReactElement {
  const { t } = useLocale();
  const lookup = useShipmentLookup(useLocalSearchParams().number);
  return (
    <Screen title={t('shipments.title')}>
      <LookupForm
        lookup={lookup}
        label={t('shipments.trackingNumber')}
        formatHint={t('shipments.formatHint')}
        submitLabel={t('common.track')}
        keyboardType="ascii-capable"
        idleContent={<RecentTrackingNumbers onSelect={lookup.submitNumber} />}
      >
        {(shipment) => <ShipmentDetails shipment={shipment} />}
      </LookupForm>
    </Screen>
  );
}
