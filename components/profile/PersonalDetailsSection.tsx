import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { isolateLeftToRight } from '@/utils/characters';
import { formatContact } from '@/utils/contact';
import { ProfileSection } from './ProfileSection';

/** The zero-width space lets a long address wrap before its domain, not inside a word. */
function formatEmail(email: string): string {
  return isolateLeftToRight(email.replace('@', '\u200b@'));
}

export function PersonalDetailsSection({ user }: { user: Schema<'User'> }): ReactElement {
  const { t } = useLocale();
  return (
    <ProfileSection title={t('profile.sections.personalDetails')}>
      <ListRow
        icon="person"
        title={t('account.name.label')}
        subtitle={user.fullName ?? t('profile.notAdded')}
        onPress={() => router.navigate('/account/name')}
      />
      <ListRow
        icon="mail"
        title={t('account.email.label')}
        subtitle={user.email ? formatEmail(user.email) : t('profile.notAdded')}
        onPress={() => router.navigate('/account/email')}
      />
      <ListRow
        icon="smartphone"
        title={t('account.mobile.label')}
        subtitle={
          user.mobile ? isolateLeftToRight(formatContact(user.mobile)) : t('profile.notAdded')
        }
        onPress={() => router.navigate('/account/mobile')}
      />
      {user.isIdentityVerified ? (
        <ListRow
          icon="badge"
          title={t('profile.nationalId')}
          trailing={<Badge tone="success" label={t('profile.verified')} />}
        />
      ) : (
        <ListRow
          icon="badge"
          title={t('profile.nationalId')}
          subtitle={t('identity.verify')}
          onPress={() => router.navigate('/verify-identity')}
        />
      )}
    </ProfileSection>
  );
}
