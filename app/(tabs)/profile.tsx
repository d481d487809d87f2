import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LanguageSelector } from '@/components/auth/LanguageSelector';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useIsSignedIn } from '@/hooks/auth/use-is-signed-in';
import { useSignOut } from '@/hooks/auth/use-sign-out';
import { useLocale } from '@/hooks/use-locale';

export default function ProfileScreen(): ReactElement {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  const signOut = useSignOut();
  return (
    <Screen title={t('common.tabs.profile')}>
      <SectionTitle title={t('auth.language')} />
      <LanguageSelector />
      {isSignedIn ? (
        <Button variant="secondary" icon="logout" label={t('auth.signOut')} onPress={signOut} />
      ) : (
        <Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} />
      )}
    </Screen>
  );
}
