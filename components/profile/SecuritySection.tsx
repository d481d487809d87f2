import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppLockRow } from '@/components/app-lock/AppLockRow';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { ProfileSection } from './ProfileSection';

export function SecuritySection(): ReactElement {
  const { t } = useLocale();
  return (
    <ProfileSection title={t('profile.sections.security')}>
      <AppLockRow />
      <ListRow
        icon="devices"
        title={t('account.devices.title')}
        onPress={() => router.navigate('/account/devices')}
      />
    </ProfileSection>
  );
}
