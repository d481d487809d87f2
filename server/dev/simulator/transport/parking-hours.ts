import { addDaysToDate, getCityDate, getCityInstant } from '../../../src/utils/city-date.js';
import { addMilliseconds, MINUTE_MS } from '../../../src/utils/time.js';
import { FREE_WEEKDAY, PAID_HOURS, type ParkingZone } from './parking-fixtures.js';

/** Returns the paid period that contains `instant`, or else the next one. */
function getPaidPeriod(instant: Date): { startsAt: Date; endsAt: Date } {
  let date = getCityDate(instant);
  if (instant >= getCityInstant(date, PAID_HOURS.end)) {
    date = addDaysToDate(date, 1);
  }
  if (new Date(date).getUTCDay() === FREE_WEEKDAY) {
    date = addDaysToDate(date, 1);
  }
  return {
    startsAt: getCityInstant(date, PAID_HOURS.start),
    endsAt: getCityInstant(date, PAID_HOURS.end),
  };
}

/** Returns null when parking is paid at `instant`. */
export function findFreePeriodEnd(zone: ParkingZone, instant: Date): Date | null {
  const { startsAt } = getPaidPeriod(instant);
  return !zone.isAlwaysPaid && instant < startsAt ? startsAt : null;
}

/** Carries the minutes that remain when the paid period ends over to the next one. */
export function getSessionEnd(zone: ParkingZone, startsAt: Date, minutes: number): Date {
  if (zone.isAlwaysPaid) {
    return addMilliseconds(startsAt, minutes * MINUTE_MS);
  }
  const period = getPaidPeriod(startsAt);
  // A 24-hour ticket covers the paid hours of one day.
  const periodMs = period.endsAt.getTime() - period.startsAt.getTime();
  const endsAt = addMilliseconds(startsAt, Math.min(minutes * MINUTE_MS, periodMs));
  const remainingMs = endsAt.getTime() - period.endsAt.getTime();
  return remainingMs > 0
    ? addMilliseconds(getPaidPeriod(period.endsAt).startsAt, remainingMs)
    : endsAt;
}
