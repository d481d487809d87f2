import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { ProfileSection } from './ProfileSection';

export function ServicesSection(): ReactElement {
  const { t } = useLocale();
  return (
    <ProfileSection title={t('profile.sections.services')}>
      <ListRow
        icon="history"
        title={t('payments.history.title')}
        onPress={() => router.navigate('/payments')}
      />
      <ListRow
        icon="link"
        title={t('linkedAccounts.title')}
        onPress={() => router.navigate('/linked-accounts')}
      />
    </ProfileSection>
  );
}
