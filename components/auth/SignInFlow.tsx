import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Screen } from '@/components/ui/Screen';
import { useSignIn } from '@/hooks/auth/use-sign-in';
import { useFormAction } from '@/hooks/use-form-action';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { normalizeCharacters } from '@/utils/characters';
import { CodeEntry } from './CodeEntry';

interface SentCode {
  identifier: string;
  issuedCode: Schema<'IssuedCode'>;
}

export function SignInFlow(): ReactElement {
  const { t } = useLocale();
  const { requestCode, verifyCode } = useSignIn();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const form = useForm({ defaultValues: { identifier: '' } });
  const sendAction = useFormAction(form, {
    run: ({ identifier }) => requestCode(identifier),
    onSuccess: (issuedCode, { identifier }) => setSentCode({ identifier, issuedCode }),
    fieldByErrorCode: {
      identifier_invalid: 'identifier',
      email_invalid: 'identifier',
      mobile_invalid: 'identifier',
    },
  });

  if (sentCode) {
    return (
      <CodeEntry
        title={t('auth.signIn')}
        recipient={normalizeCharacters(sentCode.identifier)}
        initialCode={sentCode.issuedCode}
        resendCode={() => requestCode(sentCode.identifier)}
        verifyCode={verifyCode}
        restartButton={{ label: t('auth.changeIdentifier'), onPress: () => setSentCode(null) }}
      />
    );
  }
  return (
    <Screen
      title={t('auth.signIn')}
      footer={<ActionButton label={t('auth.sendCode')} action={sendAction} />}
    >
      <IntroductionCard icon="lock" message={t('auth.introduction')} />
      <FormTextField
        control={form.control}
        name="identifier"
        rules={{ required: t('errors.identifier_invalid') }}
        label={t('auth.identifier')}
        isLeftToRight
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="username"
        textContentType="username"
        maxLength={320}
        returnKeyType="send"
        onSubmitEditing={() => sendAction.start()}
      />
    </Screen>
  );
}
