import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/use-action';
import { useFormAction } from '@/hooks/use-form-action';
import { useLocale } from '@/hooks/use-locale';
import { showToast } from '@/stores/toast-store';
import type { Schema } from '@/types/api';
import { extractDigits } from '@/utils/characters';
import { ResendCodeButton } from './ResendCodeButton';

const CODE_LENGTH = 6;
const CODE_TEXT_STYLE = { textAlign: 'center', fontSize: 24, letterSpacing: 8 } as const;

export interface CodeEntryProps<Result> {
  title: string;
  recipient: string;
  initialCode: Schema<'IssuedCode'>;
  resendCode: () => Promise<Schema<'IssuedCode'>>;
  verifyCode: (verification: { requestId: string; code: string }) => Promise<Result>;
  onVerified?: (result: Result) => void;
  /** Returns to the step in which the user chose the recipient. */
  restartButton: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The screen for any one-time code. It submits by itself once the code is complete. */
export function CodeEntry<Result>({
  title,
  recipient,
  initialCode,
  resendCode,
  verifyCode,
  onVerified,
  restartButton,
}: CodeEntryProps<Result>): ReactElement {
  const { t } = useLocale();
  const [{ requestId }, setIssuedCode] = useState(initialCode);
  const form = useForm({ defaultValues: { code: '' } });
  const verifyAction = useFormAction(form, {
    run: ({ code }) => verifyCode({ requestId, code }),
    onSuccess: (result) => onVerified?.(result),
    fieldByErrorCode: { code_incorrect: 'code', code_expired: 'code', code_locked: 'code' },
  });
  const resendAction = useAction({
    run: resendCode,
    onSuccess: (issuedCode) => {
      setIssuedCode(issuedCode);
      form.resetField('code');
      showToast(t('auth.codeResent'));
    },
  });

  // A mobile number that wraps inside an Arabic sentence reads out of order.
  const message = t('auth.codeSent', { recipient: recipient.replaceAll(' ', '\u00a0') });

  return (
    <Screen
      title={title}
      footer={<ActionButton label={t('auth.confirmCode')} action={verifyAction} />}
    >
      <IntroductionCard icon="mark-email-read" message={message} />
      <FormTextField
        control={form.control}
        name="code"
        rules={{ validate: (code) => code.length === CODE_LENGTH || t('auth.codeIncomplete') }}
        // maxLength would cut a pasted "123 456" before its space is removed.
        formatText={(text) => extractDigits(text).slice(0, CODE_LENGTH)}
        onChangeText={(code) => code.length === CODE_LENGTH && verifyAction.start()}
        label={t('auth.code')}
        isLeftToRight
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        style={CODE_TEXT_STYLE}
      />
      <ResendCodeButton key={requestId} action={resendAction} />
      <Button variant="link" {...restartButton} />
    </Screen>
  );
}
