import * as Notifications from 'expo-notifications';
import { selectSchedulableReminders, type Reminder } from '@/utils/reminders';
import { serializeCalls } from '@/utils/serialize-calls';
import type { Locale } from './locale';
import { requestNotificationPermission } from './notification-channels';

const ANDROID_CHANNEL_ID = 'reminders';

export function requestReminderPermission(locale: Locale): Promise<boolean> {
  return requestNotificationPermission(ANDROID_CHANNEL_ID, locale);
}

async function replaceScheduledReminders(
  reminders: Reminder[],
  locale: Locale,
  keptIdPrefix?: string,
): Promise<void> {
  // The identifier holds all that can change, so an unchanged reminder is left scheduled.
  const unscheduledReminders = new Map(
    selectSchedulableReminders(reminders, Date.now()).map((reminder) => [
      `${reminder.id}|${reminder.remindAt}|${locale.language}`,
      reminder,
    ]),
  );

  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isStillRequired = unscheduledReminders.delete(identifier);
    const isKept = keptIdPrefix !== undefined && identifier.startsWith(keptIdPrefix);
    if (!isStillRequired && !isKept) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const [identifier, { title, route, remindAt }] of unscheduledReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: title[locale.language], sound: true, data: { route } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(remindAt),
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

/**
 * Makes the phone's scheduled notifications match `reminders`, apart from those whose id starts
 * with `keptIdPrefix`. Calls run in sequence.
 */
export const syncReminders = serializeCalls(
  (reminders: Reminder[], locale: Locale, keptIdPrefix?: string) =>
    replaceScheduledReminders(reminders, locale, keptIdPrefix).catch(() => {
      // The permission can be withdrawn at any time. The next sync schedules what is missing.
    }),
);

/** By default the phone shows no notification while the app is open. */
export function showNotificationsInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}
