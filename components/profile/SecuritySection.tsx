import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppLockRow } from '@/components/app-lock/AppLockRow';
import { IconBubble } from '@/components/ui/IconBubble';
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
      <ListRow
        icon="file-download"
        title={t('dataExport.title')}
        onPress={() => router.navigate('/account/export')}
      />
      <ListRow
        leading={<IconBubble name="delete-forever" tone="danger" />}
        title={t('accountDeletion.title')}
        onPress={() => router.navigate('/account/delete')}
      />
    </ProfileSection>
  );
}
