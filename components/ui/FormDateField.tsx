import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { parseCalendarDate } from '@/utils/city-date';
import { getDateError } from '@/utils/date-validation';
import { FieldGroup } from './FieldFrame';
import { SelectField } from './SelectField';

const DATE_PARTS = ['day', 'month', 'year'] as const;
const PART_CLASS_NAMES = { day: 'flex-6', month: 'flex-8', year: 'flex-7' };

interface FormDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The field's value is YYYY-MM-DD, or the empty string before any choice. */
  name: FieldPath<Values>;
  label: string;
  /** These two bound the list of years only. */
  minDate: string;
  maxDate: string;
}

function listPaddedNumbers(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    String(first + index).padStart(2, '0'),
  );
}

/**
 * Day, month and year pickers, bound to react-hook-form. No part changes another, so they can be
 * chosen in any order; a date that does not exist fails validation.
 */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  label,
  minDate,
  maxDate,
}: FormDateFieldProps<Values>): ReactElement {
  const { tw } = useTheme();
  const { t, formatDate } = useLocale();
  const isNarrow = useIsNarrowLayout();

  function validateDate(date: string): string | undefined {
    const dateError = getDateError(date);
    return dateError ? t(`dates.${dateError}`) : undefined;
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateDate } });
  const [year = '', month = '', day = ''] = String(field.value).split('-');
  const parts = { year, month, day };
  const years = listPaddedNumbers(
    parseCalendarDate(minDate).getFullYear(),
    parseCalendarDate(maxDate).getFullYear(),
  ).reverse();
  const options = {
    day: listPaddedNumbers(1, 31).map((value) => ({ value, label: String(Number(value)) })),
    month: listPaddedNumbers(1, 12).map((value) => ({
      value,
      label: formatDate(`2000-${value}`, 'LLL'),
    })),
    year: years.map((value) => ({ value, label: value })),
  };

  function setPart(part: keyof typeof parts, value: string): void {
    const nextParts = { ...parts, [part]: value };
    field.onChange(`${nextParts.year}-${nextParts.month}-${nextParts.day}`);
  }

  return (
    <FieldGroup label={label} error={fieldState.error?.message}>
      <View style={tw('gap-2', !isNarrow && 'flex-row')}>
        {DATE_PARTS.map((part) => (
          <View key={part} style={tw(!isNarrow && PART_CLASS_NAMES[part])}>
            <SelectField
              isLabelHidden
              label={t(`dates.${part}`)}
              options={[{ value: '', label: t(`dates.${part}`) }, ...options[part]]}
              value={parts[part]}
              onChange={(value) => setPart(part, value)}
            />
          </View>
        ))}
      </View>
    </FieldGroup>
  );
}
