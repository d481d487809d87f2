// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import * as ar from '@/constants/i18n/ar';
import * as en from '@/constants/i18n/en';
import type { Language, LocalizedText } from '@/types/api';
import { isolateLeftToRight } from '@/utils/characters';
import { formatNumber } from '@/utils/format-number';
import { createFormatters, type Formatters } from '@/utils/formatters';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { amount: number; waitTime: number; date: string; time: string };
  }
}

export interface Locale extends Formatters {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: TFunction;
}

const i18next = createInstance({
  lng: 'en',
  resources: {
    en: { translation: { ...en } },
    ar: { translation: { ...ar } satisfies Record<keyof typeof en, object> },
  },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
void i18next.init();

function createLocale(language: Language, direction: Locale['direction']): Locale {
  return { language, direction, t: i18next.getFixedT(language), ...createFormatters(language) };
}

export const LOCALES: Record<Language, Locale> = {
  ar: createLocale('ar', 'rtl'),
  en: createLocale('en', 'ltr'),
};

/** Builds a text in both languages, for text that is stored and shown later. */
export function createLocalizedText(createText: (locale: Locale) => string): LocalizedText {
  return { ar: createText(LOCALES.ar), en: createText(LOCALES.en) };
}

/** Makes `{{value, name}}` available to the dictionaries. */
function addFormat<Value>(
  name: string,
  formatValue: (value: Value, locale: Locale) => string,
): void {
  i18next.services.formatter?.add(name, (value: Value, language) =>
    formatValue(value, LOCALES[language as Language]),
  );
}

addFormat('amount', (amountFils: number, locale) => locale.formatAmount(amountFils));
addFormat('number', (value: number) => formatNumber(value));
addFormat('date', (date: string, locale) => locale.formatDate(date));
addFormat('dayAndMonth', (date: string, locale) => locale.formatDate(date, 'd MMM'));
addFormat('time', (instant: string, locale) => locale.formatTime(instant));
addFormat('ltr', (text: string, { direction }) =>
  direction === 'rtl' ? isolateLeftToRight(text) : text,
);
addFormat('waitTime', (seconds: number, { t }) =>
  t('common.minutes', { count: Math.max(1, Math.ceil(seconds / 60)) }),
);
