import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/hooks/use-locale';
import { useVehicles } from '@/hooks/vehicles/use-vehicles';
import type { EmiratePlate } from '@/utils/plates';

interface VehicleSelectorProps extends EmiratePlate {
  onSelect: (vehicle: EmiratePlate) => void;
}

/** Offers the user's own vehicles beside a PlateField, and marks the one that the field holds. */
export function VehicleSelector({
  emirate,
  plate,
  onSelect,
}: VehicleSelectorProps): ReactElement | null {
  const { t } = useLocale();
  const vehicles = useVehicles().data?.items ?? [];
  const selectedVehicle = vehicles.find(
    (vehicle) => vehicle.emirate === emirate && vehicle.plate === plate,
  );

  function selectVehicle(id: string): void {
    const vehicle = vehicles.find((candidate) => candidate.id === id);
    if (vehicle) {
      onSelect({ emirate: vehicle.emirate, plate: vehicle.plate });
    }
  }

  if (vehicles.length === 0) {
    return null;
  }
  return (
    <SegmentedControl
      isScrollable
      label={t('vehicles.listTitle')}
      options={vehicles.map((vehicle) => ({
        value: vehicle.id,
        label: t('vehicles.plateNumber', { plate: vehicle.plate }),
        icon: 'directions-car',
      }))}
      value={selectedVehicle?.id ?? null}
      onChange={selectVehicle}
    />
  );
}
