import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubmissionDetailScreen } from '@/components/submissions/SubmissionDetailScreen';
import { useFeedbackTicket } from '@/hooks/feedback/use-feedback-tickets';
import { getTicketHeading } from '@/services/submission-headings';

export default function FeedbackTicketScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ticketQuery = useFeedbackTicket(id);
  return (
    <SubmissionDetailScreen area="feedback" query={ticketQuery} getHeading={getTicketHeading} />
  );
}
