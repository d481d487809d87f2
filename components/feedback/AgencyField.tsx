import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '@/components/ui/SelectField';
import { AGENCY_ICONS } from '@/constants/agencies';
import { useLocale } from '@/hooks/use-locale';
import type { AgencyId } from '@/types/api';

const AGENCY_IDS = Object.keys(AGENCY_ICONS) as AgencyId[];

export function AgencyField(): ReactElement {
  const { t, language } = useLocale();
  const { field, fieldState } = useController<{ agency?: AgencyId }>({
    name: 'agency',
    rules: { required: t('feedback.agencyRequired') },
  });
  const options = AGENCY_IDS.map((value) => ({ value, label: t(`agencies.${value}`) })).sort(
    (first, second) => first.label.localeCompare(second.label, language),
  );
  return (
    <SelectField
      label={t('feedback.agency')}
      options={[{ value: '', label: t('common.choose') }, ...options]}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
