import type { ReactElement } from 'react';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { AGENCY_ICONS } from '@/constants/agencies';
import { useLocale } from '@/hooks/use-locale';
import type { AgencyId } from '@/types/api';
import { sortByText } from '@/utils/sort-by-text';

const AGENCY_IDS = Object.keys(AGENCY_ICONS) as AgencyId[];

export function AgencyField(): ReactElement {
  const { t, language } = useLocale();
  const options = AGENCY_IDS.map((value) => ({ value, label: t(`agencies.${value}`) }));
  return (
    <FormSelectField
      name="agency"
      rules={{ required: t('feedback.agencyRequired') }}
      label={t('feedback.agency')}
      options={sortByText(options, (option) => option.label, language)}
    />
  );
}
