import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { StoredVehiclesNotice } from '@/components/vehicles/StoredVehiclesNotice';
import { VehicleRow } from '@/components/vehicles/VehicleRow';
import { useLocale } from '@/hooks/use-locale';
import { useVehicles } from '@/hooks/vehicles/use-vehicles';

export default function VehiclesScreen(): ReactElement {
  const { t } = useLocale();
  const vehiclesQuery = useVehicles();
  const hasVehicles = Boolean(vehiclesQuery.data?.items.length);
  const addButton: ButtonProps = {
    icon: 'add',
    label: t('vehicles.add'),
    onPress: () => router.navigate('/vehicles/new'),
  };

  return (
    <Screen
      title={t('vehicles.title')}
      isScrollable={false}
      footer={hasVehicles && <Button {...addButton} />}
    >
      <QueryView
        query={vehiclesQuery}
        emptyState={
          <StateMessage
            icon="directions-car"
            title={t('vehicles.emptyTitle')}
            message={t('vehicles.emptyMessage')}
            button={addButton}
          />
        }
      >
        {(list) => (
          <>
            <StoredVehiclesNotice list={list} />
            <RowList
              items={list.items}
              query={vehiclesQuery}
              getKey={(vehicle) => vehicle.id}
              renderRow={(vehicle) => <VehicleRow vehicle={vehicle} />}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
