import type { AgencyId } from '@/types/api';
import { MAX_CHECKOUT_ITEMS, type CheckoutItem } from '@/utils/checkout-items';
import { createPersistedStore } from './persisted-store';

export interface PayAllOptions {
  /** The items that the user can select and deselect. Empty when the items are fixed. */
  selectableItems: CheckoutItem[];
  /** Agencies whose items were left out because they were unavailable. */
  omittedAgencies: AgencyId[];
}

interface CheckoutState extends PayAllOptions {
  /** The idempotency key. It changes only after the server reports a final status for it. */
  paymentId: string | null;
  items: CheckoutItem[];
  /** True from just before the request is sent until its outcome is known. */
  isAwaitingResult: boolean;
}

export const checkoutStore = createPersistedStore<CheckoutState>('personal', 'checkout', {
  paymentId: null,
  items: [],
  selectableItems: [],
  omittedAgencies: [],
  isAwaitingResult: false,
});

/** Does nothing while a payment is in flight, or when the selection would exceed its limit. */
export function toggleCheckoutItem(refId: string): void {
  const { items, selectableItems, isAwaitingResult } = checkoutStore.getState();
  const selectedIds = new Set(items.map((item) => item.refId));
  const nextItems = selectableItems.filter((item) =>
    item.refId === refId ? !selectedIds.has(refId) : selectedIds.has(item.refId),
  );
  if (!isAwaitingResult && nextItems.length <= MAX_CHECKOUT_ITEMS) {
    checkoutStore.setState({ items: nextItems });
  }
}
