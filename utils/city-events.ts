import type { Schema } from '@/types/api';
import { getCityInstant } from './city-date';
import type { Formatters } from './formatters';

type CityEvent = Schema<'CityEvent'>;

/** Includes events of several days that run on `date`. The earliest start time is first. */
export function listEventsOnDate(events: CityEvent[], date: string): CityEvent[] {
  return events
    .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
    .sort((first, second) => first.startTime.localeCompare(second.startTime));
}

export function formatEventHours(
  { startDate, startTime, endTime }: CityEvent,
  formatTime: Formatters['formatTime'],
): string {
  return [startTime, endTime]
    .map((time) => formatTime(getCityInstant(startDate, time)))
    .join(' – ');
}
