import * as Notifications from 'expo-notifications';
import { router, type Href } from 'expo-router';
import { getRecordRoute, type RecordReference } from '@/utils/record-route';

/** A local reminder names its route. A push names its record, since the server knows no routes. */
type NotificationData = { route: Href } | RecordReference;

function openTappedRoute({ notification }: Notifications.NotificationResponse): void {
  Notifications.clearLastNotificationResponse();
  const data = notification.request.content.data as NotificationData | null;
  if (data) {
    router.navigate('route' in data ? data.route : getRecordRoute(data));
  }
}

function findLaunchResponse(): Notifications.NotificationResponse | null {
  try {
    return Notifications.getLastNotificationResponse();
  } catch {
    // A device that cannot show notifications was not launched by one.
    return null;
  }
}

/**
 * Opens the screen of each tapped push or reminder, including the one that launched the app.
 * Returns the unsubscribe function.
 */
export function subscribeToNotificationTaps(): () => void {
  const launchResponse = findLaunchResponse();
  if (launchResponse) {
    openTappedRoute(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(openTappedRoute);
  return () => subscription.remove();
}
