import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TAXI_BOOKING_NUMBER } from '@/constants/taxi';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';
import { isolateLeftToRight } from '@/utils/characters';

export default function TaxiScreen(): ReactElement {
  const { t } = useLocale();
  const { dialNumber } = useExternalApps();
  const callButton = (
    <Button icon="call" label={t('taxi.call')} onPress={() => dialNumber(TAXI_BOOKING_NUMBER)} />
  );
  return (
    <Screen title={t('taxi.title')} footer={callButton}>
      <HighlightCard
        icon="local-taxi"
        label={t('taxi.bookingLine')}
        value={isolateLeftToRight(TAXI_BOOKING_NUMBER)}
        detail={t('taxi.instructions')}
      />
      <SectionTitle title={t('taxi.beforeCalling')} />
      <RowGroup>
        <ListRow
          icon="pin-drop"
          title={t('taxi.findCode')}
          subtitle={t('taxi.findCodeDetail')}
          onPress={() => router.navigate('/addresses')}
        />
        <ListRow
          icon="alt-route"
          title={t('taxi.estimateFare')}
          subtitle={t('taxi.estimateFareDetail')}
          onPress={() => router.navigate('/journeys')}
        />
      </RowGroup>
    </Screen>
  );
}
