import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import type { Language } from '@/types/api';
import { convertToCityTime, getCityDate, parseCalendarDate, type Instant } from './city-date';
import { formatDirhams } from './format-number';

/** Instants are shown in the city's time. Dates are YYYY-MM-DD. */
export interface Formatters {
  formatAmount: (amountFils: number) => string;
  /** `pattern` is a date-fns pattern; the default gives "8 Jan 2027". */
  formatDate: (date: string, pattern?: string) => string;
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant) => string;
  /** Gives the time alone for an instant of today. */
  formatRecentTime: (instant: Instant) => string;
}

export function createFormatters(language: Language): Formatters {
  const isArabic = language === 'ar';
  const options = { locale: isArabic ? ar : enUS };

  function formatTime(instant: Instant): string {
    return format(convertToCityTime(instant), 'h:mm a', options);
  }

  function formatDateTime(instant: Instant): string {
    const pattern = isArabic ? 'd MMM yyyy، h:mm a' : 'd MMM yyyy, h:mm a';
    return format(convertToCityTime(instant), pattern, options);
  }

  return {
    formatAmount: (amountFils) =>
      isArabic ? `${formatDirhams(amountFils)} د.إ` : `AED ${formatDirhams(amountFils)}`,
    formatDate: (date, pattern = 'd MMM yyyy') => format(parseCalendarDate(date), pattern, options),
    formatTime,
    formatDateTime,
    formatRecentTime: (instant) =>
      getCityDate(instant) === getCityDate(Date.now())
        ? formatTime(instant)
        : formatDateTime(instant),
  };
}
