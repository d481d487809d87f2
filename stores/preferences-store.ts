import { getLocales } from 'expo-localization';
import type { ColorScheme, TextSize } from '@/constants/theme';
import type { Language } from '@/types/api';
import type { PrayerName } from '@/utils/prayer-times';
import { createPersistedStore } from './persisted-store';

interface Preferences {
  language: Language;
  theme: ColorScheme | 'system';
  textSize: TextSize;
  hasCompletedOnboarding: boolean;
  remindedPrayers: PrayerName[];
}

export const preferencesStore = createPersistedStore<Preferences>('device', 'preferences', {
  language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
  theme: 'system',
  textSize: 'standard',
  hasCompletedOnboarding: false,
  remindedPrayers: [],
});
