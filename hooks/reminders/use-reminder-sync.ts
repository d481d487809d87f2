import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { showNotificationsInForeground, syncReminders } from '@/services/reminder-scheduler';
import { personalReminderStore } from '@/stores/reminder-store';
import {
  PRAYER_REMINDER_ID_PREFIX,
  usePrayerReminders,
} from '../prayer-times/use-prayer-reminders';
import { useLocale } from '../use-locale';

/** Keeps the phone's schedule current, and refills it on each return to the foreground. */
export function useReminderSync(): void {
  const locale = useLocale();
  const prayerReminders = usePrayerReminders();
  const personalReminders = useStore(personalReminderStore, (state) => state.reminders);

  useEffect(() => showNotificationsInForeground(), []);

  useEffect(() => {
    function syncAllReminders(): void {
      if (prayerReminders) {
        void syncReminders([...prayerReminders, ...personalReminders], locale);
      } else {
        // Without a timetable, the prayer reminders already scheduled are kept.
        void syncReminders(personalReminders, locale, PRAYER_REMINDER_ID_PREFIX);
      }
    }
    syncAllReminders();
    return focusManager.subscribe(syncAllReminders);
  }, [prayerReminders, personalReminders, locale]);
}
