import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useLocale } from '@/hooks/use-locale';
import type { SubmissionValues } from '@/types/submissions';
import { countCharacters, FREE_TEXT_LIMITS } from '@/utils/free-text';

const { minLength, maxLength } = FREE_TEXT_LIMITS;

/** It sets no `maxLength` on the input, which would count UTF-16 units and cut pasted text. */
export function FreeTextField(props: TextFieldProps): ReactElement {
  const { t } = useLocale();
  const text = useWatch<SubmissionValues, 'text'>({ name: 'text' });

  function validateText(value: string): string | undefined {
    const length = countCharacters(value);
    if (length < minLength) {
      return t('submissions.textTooShort', { minLength });
    }
    return length > maxLength ? t('submissions.textTooLong', { length, maxLength }) : undefined;
  }

  return (
    <FormTextField
      {...props}
      multiline
      // The field grows instead, so that the screen keeps the caret above the keyboard on iOS.
      scrollEnabled={false}
      name="text"
      rules={{ validate: validateText }}
      hint={t('submissions.textCounter', { length: countCharacters(text), maxLength })}
      autoComplete="off"
    />
  );
}
