import type { ReactElement } from 'react';
import { SubmissionListScreen } from '@/components/submissions/SubmissionListScreen';
import { useFeedbackTickets } from '@/hooks/feedback/use-feedback-tickets';
import { getTicketHeading } from '@/services/submission-headings';

export default function FeedbackTicketsScreen(): ReactElement {
  const ticketsQuery = useFeedbackTickets();
  return (
    <SubmissionListScreen
      area="feedback"
      emptyIcon="rate-review"
      query={ticketsQuery}
      getHeading={getTicketHeading}
    />
  );
}
