import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubmissionDetailScreen } from '@/components/submissions/SubmissionDetailScreen';
import { ViolationMap } from '@/components/violations/ViolationMap';
import { useViolationReport } from '@/hooks/violations/use-violation-reports';
import { getViolationHeading } from '@/services/submission-headings';

export default function ViolationReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reportQuery = useViolationReport(id);
  return (
    <SubmissionDetailScreen area="violations" query={reportQuery} getHeading={getViolationHeading}>
      <ViolationMap location={reportQuery.data} />
    </SubmissionDetailScreen>
  );
}
