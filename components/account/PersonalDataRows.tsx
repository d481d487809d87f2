import type { ReactElement } from 'react';
import { ProfileSection } from '@/components/profile/ProfileSection';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';

const DATA_GROUPS = [
  { name: 'account', icon: 'person' },
  { name: 'services', icon: 'receipt-long' },
  { name: 'records', icon: 'badge' },
  { name: 'messages', icon: 'forum' },
] as const;

/** Summarizes what the server stores about a user. */
export function PersonalDataRows({ title }: { title: string }): ReactElement {
  const { t } = useLocale();
  return (
    <ProfileSection title={title}>
      {DATA_GROUPS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`personalData.${name}.title`)}
          subtitle={t(`personalData.${name}.text`)}
        />
      ))}
    </ProfileSection>
  );
}
