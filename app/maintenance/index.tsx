import type { ReactElement } from 'react';
import { SubmissionListScreen } from '@/components/submissions/SubmissionListScreen';
import { useMaintenanceRequests } from '@/hooks/maintenance/use-maintenance-requests';
import { getMaintenanceHeading } from '@/services/submission-headings';

export default function MaintenanceRequestsScreen(): ReactElement {
  const requestsQuery = useMaintenanceRequests();
  return (
    <SubmissionListScreen
      area="maintenance"
      emptyIcon="home-repair-service"
      query={requestsQuery}
      getHeading={getMaintenanceHeading}
    />
  );
}
