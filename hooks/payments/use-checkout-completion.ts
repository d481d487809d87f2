import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { PERSONAL_QUERY_FILTER } from '@/services/query-client';
import { checkoutStore } from '@/stores/checkout-store';
import type { Schema } from '@/types/api';

/**
 * Refreshes what `payment` changed once its final result is on screen, and only then ends its
 * checkout, so that no restart can skip the receipt.
 */
export function useCheckoutCompletion(payment: Schema<'Payment'> | undefined): void {
  const queryClient = useQueryClient();
  const wasPendingRef = useRef(false);

  useEffect(() => {
    const wasPending = wasPendingRef.current;
    wasPendingRef.current = payment?.status === 'pending';
    if (!payment || payment.status === 'pending') {
      return;
    }
    const isCurrentCheckout = payment.id === checkoutStore.getState().paymentId;
    if (wasPending || isCurrentCheckout) {
      void queryClient.invalidateQueries(PERSONAL_QUERY_FILTER, { cancelRefetch: false });
    }
    if (isCurrentCheckout) {
      checkoutStore.setState(checkoutStore.getInitialState());
    }
  }, [payment, queryClient]);
}
