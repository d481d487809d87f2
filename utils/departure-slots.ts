import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { getCityDate } from './city-date';

const SLOT_INTERVAL_MS = 30 * MINUTE_MS;
const SLOT_COUNT = (7 * DAY_MS) / SLOT_INTERVAL_MS;

/** Returns each half hour of the week after `nowMs`, as ISO instants. */
export function listDepartureSlots(nowMs: number): string[] {
  const firstSlotMs = Math.ceil(nowMs / SLOT_INTERVAL_MS) * SLOT_INTERVAL_MS;
  return Array.from({ length: SLOT_COUNT }, (_, index) =>
    new Date(firstSlotMs + index * SLOT_INTERVAL_MS).toISOString(),
  );
}

export function filterSlotsByDate(slots: string[], date: string): string[] {
  return slots.filter((slot) => getCityDate(slot) === date);
}

/** Returns the slot of `date` with the time of day of `currentSlot`, or else that date's first. */
export function findSlotOnDate(
  slots: string[],
  date: string,
  currentSlot = slots[0],
): string | undefined {
  const dateSlots = filterSlotsByDate(slots, date);
  const timeOfDay = currentSlot?.split('T')[1];
  return dateSlots.find((slot) => slot.split('T')[1] === timeOfDay) ?? dateSlots[0];
}
