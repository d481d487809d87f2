import * as Notifications from 'expo-notifications';
import type { Locale } from './locale';

/** Android lists each channel in the app's system settings. Each id names its dictionary too. */
export type ChannelId = 'reminders' | 'notifications';

export async function createChannel(channelId: ChannelId, { t }: Locale): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t(`${channelId}.channelName`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Resolves to false when the user refuses, or when the device cannot schedule notifications. */
export async function requestNotificationPermission(
  channelId: ChannelId,
  locale: Locale,
): Promise<boolean> {
  try {
    // Android shows its permission prompt only once a channel exists.
    await createChannel(channelId, locale);
    await Notifications.getAllScheduledNotificationsAsync();
    return (await Notifications.requestPermissionsAsync()).granted;
  } catch {
    return false;
  }
}
