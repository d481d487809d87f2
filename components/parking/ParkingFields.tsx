import type { ReactElement } from 'react';
import { FormProvider, useWatch, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FormPlateField } from '@/components/vehicles/FormPlateField';
import { VehicleSelector } from '@/components/vehicles/VehicleSelector';
import type { ParkingValues } from '@/hooks/parking/use-parking-form';
import { useLocale } from '@/hooks/use-locale';
import { recentValuesStore } from '@/stores/recent-values-store';
import type { EmiratePlate } from '@/utils/plates';

interface ParkingFieldsProps {
  form: UseFormReturn<ParkingValues>;
  onSubmit: () => void;
}

export function ParkingFields({ form, onSubmit }: ParkingFieldsProps): ReactElement {
  const { t } = useLocale();
  const { control, setValue } = form;
  const [emirate, plate, zone] = useWatch({ control, name: ['emirate', 'plate', 'zone'] });
  const recentZones = useStore(recentValuesStore, (recentValues) => recentValues.parkingZones);

  function selectVehicle(vehicle: EmiratePlate): void {
    setValue('emirate', vehicle.emirate);
    setValue('plate', vehicle.plate, { shouldValidate: true });
  }

  return (
    <FormProvider {...form}>
      <FormPlateField />
      <VehicleSelector emirate={emirate} plate={plate} onSelect={selectVehicle} />
      <FormTextField
        control={control}
        name="zone"
        rules={{ required: t('parking.zoneRequired') }}
        label={t('parking.zoneCode')}
        hint={t('parking.zoneHint')}
        isLeftToRight
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="go"
        maxLength={16}
        onSubmitEditing={() => onSubmit()}
      />
      {recentZones.length > 0 && (
        <SegmentedControl
          label={t('parking.recentZones')}
          options={recentZones.map((value) => ({ value, label: value, icon: 'history' }))}
          value={zone}
          onChange={(value) => setValue('zone', value, { shouldValidate: true })}
        />
      )}
    </FormProvider>
  );
}
