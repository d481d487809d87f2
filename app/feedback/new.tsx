import type { ReactElement } from 'react';
import { AgencyField } from '@/components/feedback/AgencyField';
import { ChoiceField } from '@/components/submissions/ChoiceField';
import { SubmissionFormScreen } from '@/components/submissions/SubmissionFormScreen';
import { FEEDBACK_TYPE_ICONS } from '@/constants/submissions';
import { useFeedbackForm } from '@/hooks/feedback/use-feedback-form';
import { useLocale } from '@/hooks/use-locale';

export default function NewFeedbackScreen(): ReactElement {
  const { t } = useLocale();
  const feedbackForm = useFeedbackForm();
  return (
    <SubmissionFormScreen {...feedbackForm}>
      <AgencyField />
      <ChoiceField
        name="type"
        label={t('feedback.type')}
        iconByValue={FEEDBACK_TYPE_ICONS}
        getOptionLabel={(type) => t(`feedback.types.${type}`)}
      />
    </SubmissionFormScreen>
  );
}
