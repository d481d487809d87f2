import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LanguageSelector } from '@/components/auth/LanguageSelector';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { TEXT_SCALES, type TextSize } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { preferencesStore } from '@/stores/preferences-store';
import { ProfileSection } from './ProfileSection';

const TEXT_SIZES = Object.keys(TEXT_SCALES) as TextSize[];

function SettingRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('px-3.5 pb-2 pt-2.5')}>
      <Typography weight="semibold">{label}</Typography>
      {children}
    </View>
  );
}

export function SettingsSection(): ReactElement {
  const { t } = useLocale();
  const preferences = useStore(preferencesStore);
  return (
    <ProfileSection title={t('profile.sections.settings')}>
      <SettingRow label={t('auth.language')}>
        <LanguageSelector />
      </SettingRow>
      <SettingRow label={t('profile.theme')}>
        <SegmentedControl
          label={t('profile.theme')}
          options={[
            { value: 'system', icon: 'smartphone', label: t('profile.themes.system') },
            { value: 'light', icon: 'light-mode', label: t('profile.themes.light') },
            { value: 'dark', icon: 'dark-mode', label: t('profile.themes.dark') },
          ]}
          value={preferences.theme}
          onChange={(theme) => preferencesStore.setState({ theme })}
        />
      </SettingRow>
      <SettingRow label={t('profile.textSize')}>
        <SegmentedControl
          label={t('profile.textSize')}
          options={TEXT_SIZES.map((value) => ({ value, label: t(`profile.textSizes.${value}`) }))}
          value={preferences.textSize}
          onChange={(textSize) => preferencesStore.setState({ textSize })}
        />
      </SettingRow>
      <ListRow
        icon="notifications"
        title={t('notifications.settings.title')}
        onPress={() => router.navigate('/settings/notifications')}
      />
    </ProfileSection>
  );
}
