import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useFormAction } from '@/hooks/use-form-action';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { normalizeCharacters } from '@/utils/characters';
import { CodeEntry, type CodeEntryProps } from './CodeEntry';

interface ContactCodeFlowProps<Result> extends Pick<
  CodeEntryProps<Result>,
  'title' | 'verifyCode' | 'onVerified'
> {
  /** Appears above the field. */
  introduction: ReactElement;
  fieldProps: Pick<TextFieldProps, 'label' | 'keyboardType' | 'autoComplete' | 'textContentType'>;
  /** Returns true, or the message to show under the field. */
  validateIdentifier: (identifier: string) => true | string;
  requestCode: (identifier: string) => Promise<Schema<'IssuedCode'>>;
}

interface SentCode {
  identifier: string;
  issuedCode: Schema<'IssuedCode'>;
}

/** Asks for an email address or mobile number, and then for the code that was sent to it. */
export function ContactCodeFlow<Result>({
  introduction,
  fieldProps,
  validateIdentifier,
  requestCode,
  children,
  ...codeEntryProps
}: PropsWithChildren<ContactCodeFlowProps<Result>>): ReactElement {
  const { t } = useLocale();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const form = useForm({ defaultValues: { identifier: '' } });
  const sendAction = useFormAction(form, {
    run: ({ identifier }) => requestCode(identifier),
    onSuccess: (issuedCode, { identifier }) => setSentCode({ identifier, issuedCode }),
    fieldByErrorCode: {
      identifier_invalid: 'identifier',
      email_invalid: 'identifier',
      mobile_invalid: 'identifier',
      contact_unchanged: 'identifier',
    },
  });

  if (sentCode) {
    return (
      <CodeEntry
        {...codeEntryProps}
        recipient={normalizeCharacters(sentCode.identifier)}
        initialCode={sentCode.issuedCode}
        resendCode={() => requestCode(sentCode.identifier)}
        restartButton={{ label: t('auth.changeIdentifier'), onPress: () => setSentCode(null) }}
      />
    );
  }
  return (
    <Screen
      title={codeEntryProps.title}
      footer={<ActionButton label={t('auth.sendCode')} action={sendAction} />}
    >
      {introduction}
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="identifier"
        rules={{ validate: validateIdentifier }}
        isLeftToRight
        autoCapitalize="none"
        maxLength={320}
        returnKeyType="send"
        onSubmitEditing={() => sendAction.start()}
      />
      {children}
    </Screen>
  );
}
