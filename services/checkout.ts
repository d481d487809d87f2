import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { checkoutStore, type PayAllOptions } from '@/stores/checkout-store';
import { preferencesStore } from '@/stores/preferences-store';
import { showToast } from '@/stores/toast-store';
import type { CheckoutItem } from '@/utils/checkout-items';
import { LOCALES } from './locale';

export function announceEarlierPayment(): void {
  const { t } = LOCALES[preferencesStore.getState().language];
  showToast(t('payments.earlierPaymentFirst'), 'info');
}

/**
 * Opens the Payment screen for `items`. While an earlier payment has no result, the screen shows
 * that payment instead, so that the user cannot repeat it under a new id.
 */
export function openCheckout(
  items: CheckoutItem[],
  options: PayAllOptions = { selectableItems: [], omittedAgencies: [] },
): void {
  const { paymentId, isAwaitingResult } = checkoutStore.getState();
  if (isAwaitingResult) {
    announceEarlierPayment();
  } else {
    checkoutStore.setState({ ...options, items, paymentId: paymentId ?? randomUUID() });
  }
  router.navigate('/payments/new');
}
