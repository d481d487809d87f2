import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addMilliseconds, DAY_MS, HOUR_MS } from './time.js';

/** Asia/Dubai has no daylight saving time. */
const CITY_UTC_OFFSET_MS = 4 * HOUR_MS;

function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the city's calendar date, as YYYY-MM-DD, at `instant`. */
export function getCityDate(instant: Date): string {
  return formatUtcDate(addMilliseconds(instant, CITY_UTC_OFFSET_MS));
}

/** Returns the instant at which the city's clocks show `time` (HH:mm) on `date`. */
export function getCityInstant(date: string, time = '00:00'): Date {
  return addMilliseconds(new Date(`${date}T${time}Z`), -CITY_UTC_OFFSET_MS);
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatUtcDate(addDays(new UTCDate(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return formatUtcDate(addMonths(new UTCDate(date), monthCount));
}
