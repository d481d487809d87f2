import { useStore } from 'zustand';
import { LOCALES, type Locale } from '@/services/locale';
import { preferencesStore } from '@/stores/preferences-store';

export function useLocale(): Locale {
  return LOCALES[useStore(preferencesStore, (preferences) => preferences.language)];
}
