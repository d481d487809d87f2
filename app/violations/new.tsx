import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/submissions/ChoiceField';
import { SubmissionFormScreen } from '@/components/submissions/SubmissionFormScreen';
import { EmergencyNotice } from '@/components/violations/EmergencyNotice';
import { LocationField } from '@/components/violations/LocationField';
import { VIOLATION_CATEGORY_ICONS } from '@/constants/submissions';
import { useLocale } from '@/hooks/use-locale';
import { useViolationForm } from '@/hooks/violations/use-violation-form';

export default function NewViolationReportScreen(): ReactElement {
  const { t } = useLocale();
  const violationForm = useViolationForm();
  return (
    <SubmissionFormScreen {...violationForm}>
      <EmergencyNotice />
      <ChoiceField
        name="category"
        label={t('violations.category')}
        iconByValue={VIOLATION_CATEGORY_ICONS}
        getOptionLabel={(category) => t(`violations.categories.${category}`)}
      />
      <LocationField />
    </SubmissionFormScreen>
  );
}
