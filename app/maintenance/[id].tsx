import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubmissionDetails } from '@/components/submissions/SubmissionDetails';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMaintenanceRequest } from '@/hooks/maintenance/use-maintenance-requests';
import { useLocale } from '@/hooks/use-locale';
import { getMaintenanceHeading } from '@/services/submission-headings';

export default function MaintenanceRequestScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const requestQuery = useMaintenanceRequest(id);
  return (
    <Screen title={t('maintenance.detailTitle')} onRefresh={requestQuery.refetch}>
      <QueryView query={requestQuery}>
        {(request) => (
          <SubmissionDetails
            area="maintenance"
            submission={request}
            heading={getMaintenanceHeading(request, t)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
