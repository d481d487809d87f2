import type { LocalizedText } from '@/types/api';

/** iOS keeps only this many scheduled notifications for an app. */
const MAX_SCHEDULED_REMINDERS = 64;

export interface Reminder {
  id: string;
  remindAt: string;
  title: LocalizedText;
  /** The route that a tap on the notification opens. */
  route: string;
}

/** Returns the future reminders that fit the phone's limit, soonest first, each id once. */
export function selectSchedulableReminders(reminders: Reminder[], nowMs: number): Reminder[] {
  const reminderById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  return [...reminderById.values()]
    .filter((reminder) => Date.parse(reminder.remindAt) > nowMs)
    .sort((first, second) => Date.parse(first.remindAt) - Date.parse(second.remindAt))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
