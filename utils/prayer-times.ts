import type { Schema } from '@/types/api';

/** Sunrise is in the timetable, but is not a prayer. */
const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

export interface Prayer {
  name: PrayerName;
  startsAt: string;
}

/** `days` must be in date order, and so is the result. */
export function listPrayers(days: Schema<'PrayerDay'>[]): Prayer[] {
  return days.flatMap((day) => PRAYER_NAMES.map((name) => ({ name, startsAt: day[name] })));
}

export function findNextPrayer(days: Schema<'PrayerDay'>[], nowMs: number): Prayer | undefined {
  return listPrayers(days).find((prayer) => Date.parse(prayer.startsAt) > nowMs);
}
