import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubmissionDetailScreen } from '@/components/submissions/SubmissionDetailScreen';
import { useMaintenanceRequest } from '@/hooks/maintenance/use-maintenance-requests';
import { getMaintenanceHeading } from '@/services/submission-headings';

export default function MaintenanceRequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const requestQuery = useMaintenanceRequest(id);
  return (
    <SubmissionDetailScreen
      area="maintenance"
      query={requestQuery}
      getHeading={getMaintenanceHeading}
    />
  );
}
