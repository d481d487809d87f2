import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import type { ChildValues } from '@/hooks/vaccinations/use-child-forms';
import { addMonthsToDate } from '@/utils/city-date';

const AGE_LIMIT_MONTHS = 19 * 12;

export function ChildFields({ control }: { control: Control<ChildValues> }): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={{ required: t('errors.child_name_required') }}
        label={t('vaccinations.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={60}
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('vaccinations.birthDate')}
        minDate={addMonthsToDate(today, -AGE_LIMIT_MONTHS)}
        maxDate={today}
      />
    </>
  );
}
