import * as Notifications from 'expo-notifications';
import { selectSchedulableReminders, type Reminder } from '@/utils/reminders';
import type { Locale } from './locale';

const ANDROID_CHANNEL_ID = 'reminders';

let lastSync: Promise<unknown> = Promise.resolve();

/** Resolves to false when the user refuses, or when the device cannot schedule notifications. */
export async function requestReminderPermission({ t }: Locale): Promise<boolean> {
  try {
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('reminders.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.getAllScheduledNotificationsAsync();
    return (await Notifications.requestPermissionsAsync()).granted;
  } catch {
    return false;
  }
}

async function replaceScheduledReminders(reminders: Reminder[], locale: Locale): Promise<void> {
  // The identifier holds all that can change, so an unchanged reminder is left scheduled.
  const unscheduledReminders = new Map(
    selectSchedulableReminders(reminders, Date.now()).map((reminder) => [
      `${reminder.id}|${reminder.remindAt}|${locale.language}`,
      reminder,
    ]),
  );

  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isStillRequired = unscheduledReminders.delete(identifier);
    if (!isStillRequired) {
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

/** Makes the phone's scheduled notifications match `reminders`. Calls run in sequence. */
export async function syncReminders(reminders: Reminder[], locale: Locale): Promise<void> {
  lastSync = lastSync
    .then(() => replaceScheduledReminders(reminders, locale))
    .catch(() => {
      // The permission can be withdrawn at any time. The next sync schedules what is missing.
    });
  await lastSync;
}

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
