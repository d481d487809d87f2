import { useEffect } from 'react';
import { subscribeToNotificationTaps } from '@/services/notification-taps';
import { useIsNavigationReady } from '../use-is-navigation-ready';

export function useNotificationTaps(): void {
  const isNavigationReady = useIsNavigationReady();
  useEffect(
    () => (isNavigationReady ? subscribeToNotificationTaps() : undefined),
    [isNavigationReady],
  );
}
