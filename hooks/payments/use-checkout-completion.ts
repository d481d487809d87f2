import { useEffect } from 'react';
import { useStore } from 'zustand';
import { checkoutStore } from '@/stores/checkout-store';
import type { Schema } from '@/types/api';

/** Ends the checkout once its final result is on screen, so that no restart can skip the receipt. */
export function useCheckoutCompletion(payment: Schema<'Payment'> | undefined): void {
  const isCurrentCheckout = useStore(
    checkoutStore,
    (checkout) => checkout.paymentId === payment?.id,
  );
  const isComplete = isCurrentCheckout && payment?.status !== 'pending';

  useEffect(() => {
    if (isComplete) {
      checkoutStore.setState(checkoutStore.getInitialState());
    }
  }, [isComplete]);
}
