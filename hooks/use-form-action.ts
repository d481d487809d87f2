import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorCode, getErrorMessage } from '@/services/api-error';
import type { ErrorCode } from '@/types/api';
import { useAction, type Action, type ActionOptions } from './use-action';
import { useLocale } from './use-locale';

interface FormActionOptions<Values extends FieldValues, Result> extends Omit<
  ActionOptions<Values, Result>,
  'onError'
> {
  /** These errors appear under their field. Any other appears above the button. */
  fieldByErrorCode?: Partial<Record<ErrorCode, FieldPath<Values>>>;
}

/** An action that validates `form` first and submits its values. */
export function useFormAction<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  { run, onSuccess, fieldByErrorCode }: FormActionOptions<Values, Result>,
): Action {
  const { t } = useLocale();
  const action = useAction({
    run,
    onSuccess,
    onError: (error) => {
      const fieldName = fieldByErrorCode?.[getErrorCode(error)];
      if (fieldName) {
        form.setError(fieldName, { message: getErrorMessage(error, t) }, { shouldFocus: true });
      }
    },
  });
  const isFieldError = fieldByErrorCode?.[getErrorCode(action.error)] !== undefined;

  function submitForm(): void {
    // The keyboard's return key also submits, and it is not disabled offline.
    if (!action.isOffline) {
      void form.handleSubmit((values) => action.start(values))();
    }
  }

  return { ...action, start: submitForm, errorMessage: isFieldError ? null : action.errorMessage };
}
