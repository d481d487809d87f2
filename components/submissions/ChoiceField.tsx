import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldGroup } from '@/components/ui/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/hooks/use-locale';
import type { IconName } from '@/types/icons';

interface ChoiceFieldProps<Value extends string> {
  name: 'type' | 'category';
  label: string;
  /** Its keys are the options, in order. */
  iconByValue: Record<Value, IconName>;
  getOptionLabel: (value: Value) => string;
}

export function ChoiceField<Value extends string>({
  name,
  label,
  iconByValue,
  getOptionLabel,
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useLocale();
  const { field, fieldState } = useController({
    name,
    rules: { required: t('submissions.choiceRequired') },
  });
  const options = (Object.keys(iconByValue) as Value[]).map((value) => ({
    value,
    label: getOptionLabel(value),
    icon: iconByValue[value],
  }));
  return (
    <FieldGroup label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}
