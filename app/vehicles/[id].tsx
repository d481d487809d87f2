import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordScreen } from '@/components/root/RecordScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { RemoveVehicleButton } from '@/components/vehicles/RemoveVehicleButton';
import { StoredVehiclesNotice } from '@/components/vehicles/StoredVehiclesNotice';
import { VehicleDetails } from '@/components/vehicles/VehicleDetails';
import { useLocale } from '@/hooks/use-locale';
import { useRenewVehicle } from '@/hooks/vehicles/use-renew-vehicle';
import { useVehicles } from '@/hooks/vehicles/use-vehicles';

export default function VehicleScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehiclesQuery = useVehicles();
  const renewAction = useRenewVehicle(id);
  const vehicle = vehiclesQuery.data?.items.find((candidate) => candidate.id === id);

  return (
    <RecordScreen
      title={t('vehicles.detailsTitle')}
      query={vehiclesQuery}
      record={vehicle}
      headerTrailing={vehicle && <RemoveVehicleButton vehicle={vehicle} />}
      footer={
        vehicle?.renewable && (
          <ActionButton icon="autorenew" label={t('vehicles.renew')} action={renewAction} />
        )
      }
    >
      {(record) => (
        <>
          {vehiclesQuery.data && <StoredVehiclesNotice list={vehiclesQuery.data} />}
          <VehicleDetails vehicle={record} />
        </>
      )}
    </RecordScreen>
  );
}
