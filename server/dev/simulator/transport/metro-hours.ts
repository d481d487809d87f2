import { addDaysToDate, getCityDate, getCityInstant } from '../../../src/utils/city-date.js';

const SUNDAY = 0;
const FRIDAY = 5;

interface OperatingPeriod {
  opensAt: Date;
  closesAt: Date;
}

function getOperatingPeriod(date: string): OperatingPeriod {
  const weekday = new Date(date).getUTCDay();
  return {
    opensAt: getCityInstant(date, weekday === SUNDAY ? '08:00' : '05:00'),
    closesAt: getCityInstant(addDaysToDate(date, 1), weekday === FRIDAY ? '01:00' : '00:00'),
  };
}

/** Returns null when the metro runs from `startsAt` through `endsAt`, and else its next opening. */
export function findNextOpening(startsAt: Date, endsAt: Date): Date | null {
  const date = getCityDate(endsAt);
  const previousPeriod = getOperatingPeriod(addDaysToDate(date, -1));
  const { opensAt } = endsAt <= previousPeriod.closesAt ? previousPeriod : getOperatingPeriod(date);
  return startsAt >= opensAt ? null : opensAt;
}
