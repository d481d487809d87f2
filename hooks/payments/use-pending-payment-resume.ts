import { router } from 'expo-router';
import { useEffect } from 'react';
import { checkoutStore } from '@/stores/checkout-store';
import { sessionStore } from '@/stores/session-store';
import { useIsNavigationReady } from '../use-is-navigation-ready';

/** Reopens, at launch, a payment whose result the user has not seen. */
export function usePendingPaymentResume(): void {
  const isNavigationReady = useIsNavigationReady();

  useEffect(() => {
    if (
      isNavigationReady &&
      sessionStore.getState().session &&
      checkoutStore.getState().isAwaitingResult
    ) {
      router.navigate('/payments/new');
    }
  }, [isNavigationReady]);
}
