import type { ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { useLocale } from '@/hooks/use-locale';
import { SelectField } from './SelectField';

interface FormSelectFieldProps<Values extends FieldValues> extends Pick<
  UseControllerProps<Values>,
  'control' | 'name' | 'rules'
> {
  label: string;
  options: { value: string; label: string }[];
}

/** Binds a SelectField that starts without a choice to react-hook-form. */
export function FormSelectField<Values extends FieldValues>({
  label,
  options,
  ...controllerProps
}: FormSelectFieldProps<Values>): ReactElement {
  const { t } = useLocale();
  const { field, fieldState } = useController(controllerProps);
  return (
    <SelectField<string>
      label={label}
      options={[{ value: '', label: t('common.choose') }, ...options]}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
