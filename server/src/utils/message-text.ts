import type { LocalizedText } from '../schemas/common.js';

const amountFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });
const timeFormat = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'Asia/Dubai' });
const DATE_OPTIONS = { dateStyle: 'long', timeZone: 'UTC', numberingSystem: 'latn' } as const;
const arabicDateFormat = new Intl.DateTimeFormat('ar-AE', DATE_OPTIONS);
const englishDateFormat = new Intl.DateTimeFormat('en-GB', DATE_OPTIONS);

/** `date` is a calendar date, YYYY-MM-DD. */
export function formatDate(date: string): LocalizedText {
  const utcMidnight = new Date(date);
  return { ar: arabicDateFormat.format(utcMidnight), en: englishDateFormat.format(utcMidnight) };
}

export function formatTime(instant: Date): LocalizedText {
  const [time, dayPeriod] = timeFormat.format(instant).split(/\s/);
  return { ar: `${time} ${dayPeriod === 'AM' ? 'ص' : 'م'}`, en: `${time} ${dayPeriod}` };
}

export function formatAmount(amountFils: number): LocalizedText {
  const dirhams = amountFormat.format(amountFils / 100);
  return { ar: `${dirhams} د.إ`, en: `AED ${dirhams}` };
}

/** Keeps a number, plate or code left to right inside an Arabic sentence. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
