import { useQuery } from '@tanstack/react-query';
import { getPermissionsAsync, type NotificationPermissionsStatus } from 'expo-notifications';
import { requestNotificationPermission } from '@/services/notification-channels';
import { PUSH_CHANNEL_ID } from '@/services/push/system-notification';
import { DEVICE_QUERY } from '@/services/query-client';
import { useLocale } from '../use-locale';

interface PushPermission {
  /** Undefined until the phone has answered. */
  permission: NotificationPermissionsStatus | undefined;
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermission {
  const locale = useLocale();
  const { data: permission, refetch } = useQuery({
    ...DEVICE_QUERY,
    queryKey: ['push', 'permission'],
    queryFn: () => getPermissionsAsync(),
    // The user may return from Settings with another answer.
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await requestNotificationPermission(PUSH_CHANNEL_ID, locale);
    await refetch();
  }
  return { permission, requestPermission };
}
