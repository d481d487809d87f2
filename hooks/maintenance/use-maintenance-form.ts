import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import type { SubmissionValues } from '@/types/submissions';
import { useSubmissionForm, type SubmissionForm } from '../submissions/use-submission-form';

interface MaintenanceValues extends SubmissionValues {
  category: Schema<'MaintenanceCategory'>;
}

export function useMaintenanceForm(): SubmissionForm<MaintenanceValues> {
  const { client } = useDependencies();
  return useSubmissionForm<MaintenanceValues>('maintenance', (commonBody, { category }) =>
    client.POST('/maintenance-requests', { body: { ...commonBody, category } }),
  );
}
