import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/hooks/use-locale';
import { preferencesStore } from '@/stores/preferences-store';
import type { Language } from '@/types/api';

/** Each language is named in its own script, so that its speakers can find it. */
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
];

export function LanguageSelector(): ReactElement {
  const { t, language: currentLanguage } = useLocale();
  return (
    <SegmentedControl
      label={t('auth.language')}
      options={LANGUAGE_OPTIONS}
      value={currentLanguage}
      onChange={(language) => preferencesStore.setState({ language })}
    />
  );
}
