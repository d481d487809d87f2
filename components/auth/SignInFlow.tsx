import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { useSignIn } from '@/hooks/auth/use-sign-in';
import { useLocale } from '@/hooks/use-locale';
import { ContactCodeFlow } from './ContactCodeFlow';

export function SignInFlow(): ReactElement {
  const { t } = useLocale();
  const { requestCode, verifyCode } = useSignIn();
  return (
    <ContactCodeFlow
      title={t('auth.signIn')}
      introduction={<IntroductionCard icon="lock" message={t('auth.introduction')} />}
      fieldProps={{
        label: t('auth.identifier'),
        keyboardType: 'email-address',
        autoComplete: 'username',
        textContentType: 'username',
      }}
      validateIdentifier={(identifier) => identifier !== '' || t('errors.identifier_invalid')}
      requestCode={requestCode}
      verifyCode={verifyCode}
    >
      <Button
        variant="link"
        label={t('privacy.title')}
        onPress={() => router.navigate('/about/privacy')}
      />
    </ContactCodeFlow>
  );
}
