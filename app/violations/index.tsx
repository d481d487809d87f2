import type { ReactElement } from 'react';
import { SubmissionListScreen } from '@/components/submissions/SubmissionListScreen';
import { EmergencyNotice } from '@/components/violations/EmergencyNotice';
import { useViolationReports } from '@/hooks/violations/use-violation-reports';
import { getViolationHeading } from '@/services/submission-headings';

export default function ViolationReportsScreen(): ReactElement {
  const reportsQuery = useViolationReports();
  return (
    <SubmissionListScreen
      area="violations"
      emptyIcon="report"
      query={reportsQuery}
      getHeading={getViolationHeading}
      notice={<EmergencyNotice />}
    />
  );
}
