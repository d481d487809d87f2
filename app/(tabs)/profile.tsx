import type { ReactElement } from 'react';
import { UserView } from '@/components/account/UserView';
import { AboutSection } from '@/components/profile/AboutSection';
import { SettingsSection } from '@/components/profile/SettingsSection';
import { GuestCard } from '@/components/profile/GuestCard';
import { PersonalDetailsSection } from '@/components/profile/PersonalDetailsSection';
import { SecuritySection } from '@/components/profile/SecuritySection';
import { ServicesSection } from '@/components/profile/ServicesSection';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { UserCard } from '@/components/profile/UserCard';
import { Screen } from '@/components/ui/Screen';
import { useIsSignedIn } from '@/hooks/auth/use-is-signed-in';
import { useHome } from '@/hooks/home/use-home';
import { useLocale } from '@/hooks/use-locale';

export default function ProfileScreen(): ReactElement {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  const { refetch } = useHome();

  if (!isSignedIn) {
    return (
      // The key resets the scroll position after sign-out.
      <Screen key="guest" title={t('common.tabs.profile')}>
        <GuestCard />
        <SettingsSection />
        <AboutSection />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.tabs.profile')} onRefresh={refetch}>
      <UserView>
        {(user) => (
          <>
            <UserCard user={user} />
            <PersonalDetailsSection user={user} />
          </>
        )}
      </UserView>
      <ServicesSection />
      <SettingsSection />
      <SecuritySection />
      <AboutSection />
      <SignOutButton />
    </Screen>
  );
}
