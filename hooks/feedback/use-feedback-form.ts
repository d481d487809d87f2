import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import type { SubmissionValues } from '@/types/submissions';
import { useSubmissionForm, type SubmissionForm } from '../submissions/use-submission-form';

type FeedbackValues = SubmissionValues & Pick<Schema<'FeedbackInput'>, 'agency' | 'type'>;

export function useFeedbackForm(): SubmissionForm<FeedbackValues> {
  const { client } = useDependencies();
  return useSubmissionForm<FeedbackValues>('feedback', (commonBody, { agency, type }) =>
    client.POST('/feedback', { body: { ...commonBody, agency, type } }),
  );
}
