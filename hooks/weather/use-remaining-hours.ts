import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Schema } from '@/types/api';
import { useNowMs } from '../use-now';

/** Returns the hours from the current one on. A cached forecast of a past day is returned whole. */
export function useRemainingHours({ hours }: Schema<'Forecast'>): Schema<'WeatherHour'>[] {
  const nowMs = useNowMs(MINUTE_MS);
  const remainingHours = hours.filter((hour) => Date.parse(hour.startsAt) + HOUR_MS > nowMs);
  return remainingHours.length > 0 ? remainingHours : hours;
}
