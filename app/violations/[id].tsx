import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubmissionDetails } from '@/components/submissions/SubmissionDetails';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ViolationMap } from '@/components/violations/ViolationMap';
import { useViolationReport } from '@/hooks/violations/use-violation-reports';
import { useLocale } from '@/hooks/use-locale';
import { getViolationHeading } from '@/services/submission-headings';

export default function ViolationReportScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const reportQuery = useViolationReport(id);
  return (
    <Screen title={t('violations.detailTitle')} onRefresh={reportQuery.refetch}>
      <QueryView query={reportQuery}>
        {(report) => (
          <SubmissionDetails
            area="violations"
            submission={report}
            heading={getViolationHeading(report, t)}
          >
            <ViolationMap location={report} />
          </SubmissionDetails>
        )}
      </QueryView>
    </Screen>
  );
}
