import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { checkoutStore } from '@/stores/checkout-store';
import type { AgencyId } from '@/types/api';
import type { CheckoutItem } from '@/utils/checkout-items';

/**
 * Opens the Payment screen for `items`. While an earlier payment has no result, the screen shows
 * that payment instead, so that the user cannot repeat it under a new id.
 */
export function openCheckout(items: CheckoutItem[], omittedAgencies: AgencyId[] = []): void {
  const { paymentId, isAwaitingResult } = checkoutStore.getState();
  if (!isAwaitingResult) {
    checkoutStore.setState({ items, omittedAgencies, paymentId: paymentId ?? randomUUID() });
  }
  router.navigate('/payments/new');
}
