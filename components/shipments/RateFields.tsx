import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { FormTextField } from '@/components/ui/FormTextField';
import type { RateValues } from '@/hooks/shipments/use-rate-form';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { listSelectOptions } from '@/utils/select-options';
import { GRAMS_PER_KILOGRAM, parseWeight } from '@/utils/weight';

interface RateFieldsProps {
  control: Control<RateValues>;
  options: Schema<'ShippingOptions'>;
}

export function RateFields({ control, options }: RateFieldsProps): ReactElement {
  const { t, language } = useLocale();
  const { origins, destinations, maximumWeightGrams } = options;
  const weightLimit = { kilograms: maximumWeightGrams / GRAMS_PER_KILOGRAM };

  function validateWeight(text: string): string | undefined {
    const { error } = parseWeight(text, maximumWeightGrams);
    if (error === 'too_large') {
      return t('shipments.weightAboveLimit', weightLimit);
    }
    return error ? t(`numbers.${error}`) : undefined;
  }

  return (
    <>
      <FormSelectField
        control={control}
        name="origin"
        rules={{ required: t('shipments.originRequired') }}
        label={t('shipments.origin')}
        options={listSelectOptions(origins, language)}
      />
      <FormSelectField
        control={control}
        name="destination"
        rules={{ required: t('shipments.destinationRequired') }}
        label={t('shipments.destination')}
        options={listSelectOptions(destinations, language)}
      />
      <FormTextField
        control={control}
        name="weight"
        rules={{ validate: validateWeight }}
        label={t('shipments.weight')}
        hint={t('shipments.weightLimit', weightLimit)}
        isLeftToRight
        keyboardType="decimal-pad"
        autoComplete="off"
        maxLength={20}
      />
    </>
  );
}
