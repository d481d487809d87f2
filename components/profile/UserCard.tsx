import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { getCityDate } from '@/utils/city-date';
import { AvatarCard } from './AvatarCard';

export function UserCard({ user }: { user: Schema<'User'> }): ReactElement {
  const { t, formatDate } = useLocale();
  const [initial] = user.fullName?.toUpperCase() ?? '';
  const month = formatDate(getCityDate(user.createdAt), 'MMMM yyyy');
  return (
    <AvatarCard
      initial={initial}
      title={user.fullName ?? t('profile.unnamedTitle')}
      subtitle={t('profile.memberSince', { month })}
    />
  );
}
