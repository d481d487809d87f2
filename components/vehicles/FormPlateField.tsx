import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useLocale } from '@/hooks/use-locale';
import type { EmiratePlate } from '@/utils/plates';
import { PlateField } from './PlateField';

/** Binds a PlateField to the `emirate` and `plate` values of the enclosing FormProvider. */
export function FormPlateField(): ReactElement {
  const { t } = useLocale();
  const { field: emirateField } = useController<EmiratePlate, 'emirate'>({ name: 'emirate' });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<EmiratePlate, 'plate'>({
    name: 'plate',
    rules: { required: t('vehicles.plateRequired') },
  });
  return (
    <PlateField
      ref={ref}
      emirate={emirateField.value}
      onEmirateChange={emirateField.onChange}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
