import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { WelcomeIntroduction } from '@/components/auth/WelcomeIntroduction';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/use-locale';
import { preferencesStore } from '@/stores/preferences-store';

export default function WelcomeScreen(): ReactElement {
  const { t } = useLocale();
  const hasCompletedOnboarding = useStore(
    preferencesStore,
    (state) => state.hasCompletedOnboarding,
  );

  if (hasCompletedOnboarding) {
    return <Redirect href="/" />;
  }
  return (
    <Screen
      footer={
        <>
          <Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} />
          <Button
            variant="secondary"
            label={t('auth.continueAsGuest')}
            onPress={() => preferencesStore.setState({ hasCompletedOnboarding: true })}
          />
          <Button
            variant="link"
            icon="call"
            label={t('emergency.title')}
            onPress={() => router.navigate('/emergency')}
          />
        </>
      }
    >
      <WelcomeIntroduction />
    </Screen>
  );
}
