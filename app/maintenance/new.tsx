import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/submissions/ChoiceField';
import { SubmissionFormScreen } from '@/components/submissions/SubmissionFormScreen';
import { MAINTENANCE_CATEGORY_ICONS } from '@/constants/submissions';
import { useMaintenanceForm } from '@/hooks/maintenance/use-maintenance-form';
import { useLocale } from '@/hooks/use-locale';

export default function NewMaintenanceRequestScreen(): ReactElement {
  const { t } = useLocale();
  const maintenanceForm = useMaintenanceForm();
  return (
    <SubmissionFormScreen {...maintenanceForm}>
      <ChoiceField
        name="category"
        label={t('maintenance.category')}
        iconByValue={MAINTENANCE_CATEGORY_ICONS}
        getOptionLabel={(category) => t(`maintenance.categories.${category}`)}
      />
    </SubmissionFormScreen>
  );
}
