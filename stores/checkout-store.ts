import type { AgencyId } from '@/types/api';
import type { CheckoutItem } from '@/utils/checkout-items';
import { createPersistedStore } from './persisted-store';

interface CheckoutState {
  /** The idempotency key. It changes only after the server reports a final status for it. */
  paymentId: string | null;
  items: CheckoutItem[];
  /** Agencies whose items "Pay all" left out because they were unavailable. */
  omittedAgencies: AgencyId[];
  /** True from just before the request is sent until its outcome is known. */
  isAwaitingResult: boolean;
}

export const checkoutStore = createPersistedStore<CheckoutState>('personal', 'checkout', {
  paymentId: null,
  items: [],
  omittedAgencies: [],
  isAwaitingResult: false,
});
