import * as Notifications from 'expo-notifications';
import { preferencesStore } from '@/stores/preferences-store';
import { LOCALES } from '../locale';
import { createChannel, type ChannelId } from '../notification-channels';
import type { PushMessage } from './push-service';

export const PUSH_CHANNEL_ID: ChannelId = 'notifications';

export async function showSystemNotification(message: PushMessage): Promise<void> {
  const { id, title, body, kind, recordId } = message;
  await createChannel(PUSH_CHANNEL_ID, LOCALES[preferencesStore.getState().language]);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { kind, recordId } },
    trigger: { channelId: PUSH_CHANNEL_ID },
  });
}

export async function dismissSystemNotifications(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync().catch(() => {
    // A device that cannot show notifications has none to dismiss.
  });
}
