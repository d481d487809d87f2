import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { DAY_MS, HOUR_MS } from '@/constants/time';

/** An ISO 8601 instant, or milliseconds since the epoch. */
export type Instant = string | number;

/** The city has no daylight saving time, and Hermes's time zone support varies by platform. */
const CITY_UTC_OFFSET_MS = 4 * HOUR_MS;

/** Returns a date whose fields are the city's wall-clock time, whatever the phone's time zone. */
export function convertToCityTime(instant: Instant): Date {
  return new UTCDateMini(new Date(instant).getTime() + CITY_UTC_OFFSET_MS);
}

/** Parses YYYY-MM-DD or YYYY-MM to a date whose fields do not depend on the phone's time zone. */
export function parseCalendarDate(date: string): Date {
  return new UTCDateMini(date);
}

function serializeCalendarDate(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getCityDate(instant: Instant): string {
  return serializeCalendarDate(convertToCityTime(instant));
}

/** Returns the ISO instant at which the city's clocks show `time` (HH:mm) on `date`. */
export function getCityInstant(date: string, time: string): string {
  return new Date(Date.parse(`${date}T${time}:00Z`) - CITY_UTC_OFFSET_MS).toISOString();
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return serializeCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return serializeCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
