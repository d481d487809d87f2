import { getCityDate, getCityInstant } from '../../utils/city-date.js';
import type { DeadlineType } from '../deadlines/schemas.js';

const DUE_THRESHOLD_DAYS = [0, 3];
const EXPIRY_THRESHOLD_DAYS = [1, 7, 30];

export const TENANCY_NOTICE_DAYS = 90;

/** Days before the due date, in ascending order. */
const THRESHOLD_DAYS: Record<DeadlineType, number[]> = {
  bill: DUE_THRESHOLD_DAYS,
  fine: DUE_THRESHOLD_DAYS,
  vaccination: DUE_THRESHOLD_DAYS,
  vehicle: EXPIRY_THRESHOLD_DAYS,
  visa: EXPIRY_THRESHOLD_DAYS,
  licence: EXPIRY_THRESHOLD_DAYS,
  tenancy: [...EXPIRY_THRESHOLD_DAYS, TENANCY_NOTICE_DAYS + 10],
};

/** The threshold that a deadline reached last. An overdue deadline has none. */
export function findLatestThreshold(
  deadlineType: DeadlineType,
  daysLeft: number,
): number | undefined {
  return daysLeft < 0 ? undefined : THRESHOLD_DAYS[deadlineType].find((days) => daysLeft <= days);
}

export function isQuietTime(now: Date): boolean {
  const today = getCityDate(now);
  return now < getCityInstant(today, '09:00') || now >= getCityInstant(today, '20:00');
}
