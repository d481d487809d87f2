import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { THEMES, type Theme } from '@/services/theme';
import { preferencesStore } from '@/stores/preferences-store';

/** Also applies the theme to native UI: keyboards, pickers, the share sheet and the window. */
export function usePreferredTheme(): Theme {
  const preference = useStore(preferencesStore, (preferences) => preferences.theme);
  const systemScheme = useColorScheme() ?? 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? null : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return theme;
}
