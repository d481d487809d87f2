import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { APP_VERSION } from '@/constants/config';
import { useLocale } from '@/hooks/use-locale';
import { ProfileSection } from './ProfileSection';

export function AboutSection(): ReactElement {
  const { t } = useLocale();
  return (
    <ProfileSection title={t('profile.sections.about')}>
      <ListRow icon="help" title={t('help.title')} onPress={() => router.navigate('/about/help')} />
      <ListRow
        icon="privacy-tip"
        title={t('privacy.title')}
        onPress={() => router.navigate('/about/privacy')}
      />
      <ListRow
        icon="accessibility-new"
        title={t('accessibility.title')}
        onPress={() => router.navigate('/about/accessibility')}
      />
      <ListRow
        icon="info"
        title={t('profile.version')}
        trailing={<Typography color="textMuted">{APP_VERSION}</Typography>}
      />
    </ProfileSection>
  );
}
