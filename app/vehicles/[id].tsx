import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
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

  if (!vehicle && vehiclesQuery.data && !vehiclesQuery.isFetching) {
    return <NotFoundScreen />;
  }
  return (
    <Screen
      title={t('vehicles.detailsTitle')}
      headerTrailing={vehicle && <RemoveVehicleButton vehicle={vehicle} />}
      onRefresh={vehiclesQuery.refetch}
      footer={
        vehicle?.renewable && (
          <ActionButton icon="autorenew" label={t('vehicles.renew')} action={renewAction} />
        )
      }
    >
      <QueryView query={vehiclesQuery}>
        {(list) => (
          <>
            <StoredVehiclesNotice list={list} />
            {vehicle ? <VehicleDetails vehicle={vehicle} /> : <LoadingRows />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
