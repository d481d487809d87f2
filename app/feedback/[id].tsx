import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubmissionDetails } from '@/components/submissions/SubmissionDetails';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFeedbackTicket } from '@/hooks/feedback/use-feedback-tickets';
import { useLocale } from '@/hooks/use-locale';
import { getTicketHeading } from '@/services/submission-headings';

export default function FeedbackTicketScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const ticketQuery = useFeedbackTicket(id);
  return (
    <Screen title={t('feedback.detailTitle')} onRefresh={ticketQuery.refetch}>
      <QueryView query={ticketQuery}>
        {(ticket) => (
          <SubmissionDetails
            area="feedback"
            submission={ticket}
            heading={getTicketHeading(ticket, t)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
