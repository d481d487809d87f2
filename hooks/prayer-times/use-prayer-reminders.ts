import { useStore } from 'zustand';
import { createLocalizedText } from '@/services/locale';
import { preferencesStore } from '@/stores/preferences-store';
import { listPrayers, type Prayer } from '@/utils/prayer-times';
import type { Reminder } from '@/utils/reminders';
import { useUpcomingPrayerDays } from './use-prayer-days';

export const PRAYER_REMINDER_ID_PREFIX = 'prayer:';

function createPrayerReminder({ name, startsAt }: Prayer): Reminder {
  return {
    id: PRAYER_REMINDER_ID_PREFIX + startsAt,
    remindAt: startsAt,
    route: '/prayer-times',
    title: createLocalizedText(({ t }) =>
      t('prayerTimes.reminderTitle', { name: t(`prayerTimes.names.${name}`) }),
    ),
  };
}

/** Returns null while reminders are on and the timetable has not loaded. */
export function usePrayerReminders(): Reminder[] | null {
  const remindedPrayers = useStore(preferencesStore, (preferences) => preferences.remindedPrayers);
  const hasReminders = remindedPrayers.length > 0;
  const days = useUpcomingPrayerDays({ shouldFetch: hasReminders });
  if (hasReminders && days.length === 0) {
    return null;
  }
  return listPrayers(days)
    .filter((prayer) => remindedPrayers.includes(prayer.name))
    .map(createPrayerReminder);
}
