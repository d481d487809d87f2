import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { getErrorCode } from '@/services/api-error';
import { uploadPhoto } from '@/services/photo-requests';
import { DRAFT_STORES } from '@/stores/draft-store';
import { showToast } from '@/stores/toast-store';
import type { Submission, SubmissionArea, SubmissionValues } from '@/types/submissions';
import type { Action } from '../use-action';
import { useFormAction } from '../use-form-action';
import { useLocale } from '../use-locale';

type SendRequest<Values> = (
  commonBody: Pick<Submission, 'id' | 'text' | 'photoId'>,
  values: Values,
) => Promise<{ data?: Submission }>;

export interface SubmissionForm<Values extends SubmissionValues> {
  area: SubmissionArea;
  form: UseFormReturn<Values>;
  submitAction: Action;
  isDraftRestored: boolean;
  /** Also stops saving, so the screen must close afterwards. */
  deleteDraft: () => Promise<void>;
}

const EMPTY_VALUES: SubmissionValues = { text: '', photoBase64: null };

/** A form that saves a draft on each change, submits it once, and then opens the new record. */
export function useSubmissionForm<Values extends SubmissionValues>(
  area: SubmissionArea,
  sendRequest: SendRequest<Values>,
): SubmissionForm<Values> {
  const { client } = useDependencies();
  const { t } = useLocale();
  const draftStore = DRAFT_STORES[area];
  const [restoredDraft] = useState(draftStore.readDraft);
  const [id, setId] = useState(() => restoredDraft?.id ?? randomUUID());
  const isDraftDeletedRef = useRef(false);
  const form = useForm<Values>({
    defaultValues: (restoredDraft?.values ?? EMPTY_VALUES) as DefaultValues<Values>,
  });

  useEffect(() => {
    function saveDraft({ values }: { values: Values }): void {
      if (!isDraftDeletedRef.current) {
        const hasContent = values.text !== '' || values.photoBase64 !== null;
        void draftStore.writeDraft(hasContent ? { id, values } : null);
      }
    }
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [form, draftStore, id]);

  function deleteDraft(): Promise<void> {
    isDraftDeletedRef.current = true;
    return draftStore.writeDraft(null);
  }

  /** An earlier version of the draft holds `id`. The message offers to send the edit separately. */
  function renewIdOnConflict(error: unknown): never {
    if (getErrorCode(error) === 'submission_id_conflict') {
      setId(randomUUID());
    }
    throw error;
  }

  const submitAction = useFormAction(form, {
    async run(values) {
      await draftStore.writeDraft({ id, values });
      const photoId = values.photoBase64 && (await uploadPhoto(client, values.photoBase64));
      const request = sendRequest({ id, text: values.text.trim(), photoId }, values);
      const submission = await getResponseBody(request).catch(renewIdOnConflict);
      await deleteDraft();
      return submission;
    },
    onSuccess(submission) {
      showToast(t('submissions.sent', { number: submission.number }));
      router.replace({ pathname: `/${area}/[id]`, params: { id: submission.id } });
    },
  });

  return { area, form, submitAction, isDraftRestored: restoredDraft !== null, deleteDraft };
}
