import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import type { RateValues } from '@/hooks/shipments/use-rate-form';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { GRAMS_PER_KILOGRAM, parseWeight } from '@/utils/weight';

interface ShippingLocationFieldProps {
  control: Control<RateValues>;
  name: 'origin' | 'destination';
  locations: Schema<'ShippingLocation'>[];
}

function ShippingLocationField({
  control,
  name,
  locations,
}: ShippingLocationFieldProps): ReactElement {
  const { t, language } = useLocale();
  const rules = { required: t(`shipments.${name}Required`) };
  const { field, fieldState } = useController({ control, name, rules });
  const options = locations.map((location) => ({
    value: location.code,
    label: location.name[language],
  }));
  return (
    <SelectField
      label={t(`shipments.${name}`)}
      options={[{ value: '', label: t('common.choose') }, ...options]}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

interface RateFieldsProps {
  control: Control<RateValues>;
  options: Schema<'ShippingOptions'>;
}

export function RateFields({ control, options }: RateFieldsProps): ReactElement {
  const { t } = useLocale();
  const { origins, destinations, maximumWeightGrams } = options;
  const weightLimit = t('shipments.weightLimit', {
    kilograms: maximumWeightGrams / GRAMS_PER_KILOGRAM,
  });

  function validateWeight(text: string): string | undefined {
    const { error } = parseWeight(text, maximumWeightGrams);
    if (error === 'too_large') {
      return weightLimit;
    }
    return error ? t(`numbers.${error}`) : undefined;
  }

  return (
    <>
      <ShippingLocationField control={control} name="origin" locations={origins} />
      <ShippingLocationField control={control} name="destination" locations={destinations} />
      <FormTextField
        control={control}
        name="weight"
        rules={{ validate: validateWeight }}
        label={t('shipments.weight')}
        hint={weightLimit}
        isLeftToRight
        keyboardType="decimal-pad"
        autoComplete="off"
        maxLength={20}
      />
    </>
  );
}
