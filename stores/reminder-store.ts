import type { Reminder } from '@/utils/reminders';
import { createPersistedStore } from './persisted-store';

/** Reminders about the user's own records. `useReminderSync` schedules them on the phone. */
export const personalReminderStore = createPersistedStore<{ reminders: Reminder[] }>(
  'personal',
  'reminders',
  { reminders: [] },
);
