import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Screen } from '@/components/ui/Screen';
import type { SubmissionForm } from '@/hooks/submissions/use-submission-form';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { SubmissionValues } from '@/types/submissions';
import { FreeTextField } from './FreeTextField';
import { PhotoField } from './PhotoField';
import { RestoredDraftNotice } from './RestoredDraftNotice';

/** The children are the area's own fields. They read the form from its context. */
export function SubmissionFormScreen<Values extends SubmissionValues>({
  area,
  form,
  submitAction,
  isDraftRestored,
  deleteDraft,
  children,
}: PropsWithChildren<SubmissionForm<Values>>): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const { errors } = useFormState({ control: form.control });
  const { isPending } = submitAction;
  // Only the text field scrolls into view when it is invalid.
  const hasMissingChoice = Object.keys(errors).some((name) => name !== 'text');
  const errorMessage = hasMissingChoice ? t('submissions.incomplete') : submitAction.errorMessage;

  return (
    <Screen
      title={t(`${area}.create`)}
      footer={
        <ActionButton
          icon="send"
          label={t('submissions.submit')}
          action={{ ...submitAction, errorMessage }}
        />
      }
    >
      {/* An edit during the request would be neither sent nor kept. */}
      <View style={[tw('gap-3'), { pointerEvents: isPending ? 'none' : 'auto' }]}>
        {isDraftRestored && <RestoredDraftNotice onDiscard={deleteDraft} />}
        <FormProvider {...form}>
          {children}
          <FreeTextField
            label={t(`${area}.text`)}
            placeholder={t(`${area}.textPlaceholder`)}
            readOnly={isPending}
          />
          <PhotoField />
        </FormProvider>
      </View>
    </Screen>
  );
}
