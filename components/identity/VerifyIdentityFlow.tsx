import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CodeEntry } from '@/components/auth/CodeEntry';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Screen } from '@/components/ui/Screen';
import { useIdentityVerification } from '@/hooks/identity/use-identity-verification';
import { useFormAction } from '@/hooks/use-form-action';
import { useLocale } from '@/hooks/use-locale';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/toast-store';
import type { Schema } from '@/types/api';
import { formatNationalId } from '@/utils/national-id';

interface SentCode {
  nationalId: string;
  issuedCode: Schema<'IssuedIdentityCode'>;
}

export function VerifyIdentityFlow(): ReactElement {
  const { t } = useLocale();
  const { requestCode, verifyCode } = useIdentityVerification();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const form = useForm({ defaultValues: { nationalId: '' } });
  const sendAction = useFormAction(form, {
    run: ({ nationalId }) => requestCode(nationalId),
    onSuccess: (issuedCode, { nationalId }) => setSentCode({ nationalId, issuedCode }),
    fieldByErrorCode: { national_id_invalid: 'nationalId', national_id_not_found: 'nationalId' },
  });

  function returnToCallingScreen(): void {
    showToast(t('identity.verified'));
    goBack();
  }

  if (sentCode) {
    return (
      <CodeEntry
        title={t('identity.verify')}
        recipient={sentCode.issuedCode.maskedMobile}
        initialCode={sentCode.issuedCode}
        resendCode={() => requestCode(sentCode.nationalId)}
        verifyCode={verifyCode}
        onVerified={returnToCallingScreen}
        restartButton={{ label: t('identity.changeNationalId'), onPress: () => setSentCode(null) }}
      />
    );
  }
  return (
    <Screen
      title={t('identity.verify')}
      footer={<ActionButton label={t('auth.sendCode')} action={sendAction} />}
    >
      <IntroductionCard icon="verified-user" message={t('identity.introduction')} />
      <FormTextField
        control={form.control}
        name="nationalId"
        rules={{ required: t('errors.national_id_invalid') }}
        formatText={formatNationalId}
        label={t('identity.nationalId')}
        hint={t('identity.nationalIdHint')}
        isLeftToRight
        keyboardType="number-pad"
        autoComplete="off"
        maxLength={40}
        onSubmitEditing={() => sendAction.start()}
      />
    </Screen>
  );
}
