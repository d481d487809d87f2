import * as Notifications from 'expo-notifications';
import { router, type Href } from 'expo-router';

function openTappedRoute({ notification }: Notifications.NotificationResponse): void {
  Notifications.clearLastNotificationResponse();
  const route = notification.request.content.data?.route;
  if (typeof route === 'string') {
    router.navigate(route as Href);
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
 * Opens `data.route` of each tapped push or reminder, including the one that launched the app.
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
