import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDependencies } from '@/context/dependencies';
import { getCheckoutFailure, type CheckoutFailure } from '@/services/checkout-failure';
import { submitPayment, type PaymentOutcome } from '@/services/payment-requests';
import { PERSONAL_QUERY_FILTER } from '@/services/query-client';
import { checkoutStore } from '@/stores/checkout-store';
import { showToast } from '@/stores/toast-store';
import type { Schema } from '@/types/api';
import { useAction, type Action } from '../use-action';
import { useLocale } from '../use-locale';
import { useEarlierPaymentId } from './use-earlier-payment-id';
import { usePaymentPolling } from './use-payment-polling';

interface Checkout {
  payAction: Action<Schema<'Card'>>;
  /** The request has ended without a final status, and the app is polling for one. */
  isConfirming: boolean;
  isConnectionLost: boolean;
  failure: CheckoutFailure | null;
}

export function useCheckout(paymentId: string): Checkout {
  const { client, api, queryClient } = useDependencies();
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const earlierPaymentId = useEarlierPaymentId();
  const isAwaitingResult = useStore(checkoutStore, (checkout) => checkout.isAwaitingResult);
  const [lastOutcome, setLastOutcome] = useState<PaymentOutcome | null>(null);

  const handleOutcome = useCallback(
    (outcome: PaymentOutcome) => {
      const isInconclusive = outcome.type === 'not_received' || outcome.type === 'unknown';
      // Polling continues after a 404, behind the card sheet, which only a result may close.
      if (isInconclusive && !checkoutStore.getState().isAwaitingResult) {
        return;
      }
      setLastOutcome(outcome);
      if (outcome.type === 'id_conflict') {
        showToast(t('errors.payment_id_conflict'), 'warning');
        return;
      }
      if (outcome.type === 'pending' || outcome.type === 'unknown') {
        checkoutStore.setState({ isAwaitingResult: true });
        return;
      }
      void queryClient.invalidateQueries(PERSONAL_QUERY_FILTER, { cancelRefetch: false });

      if (outcome.type === 'final' && outcome.payment.status === 'succeeded') {
        const params = { path: { id: paymentId } };
        const { queryKey } = api.queryOptions('get', '/payments/{id}', { params });
        queryClient.setQueryData(queryKey, outcome.payment);
        void notificationAsync(NotificationFeedbackType.Success);
        return;
      }

      void notificationAsync(NotificationFeedbackType.Error);
      // An id without a final status is reused, so that a delayed request cannot charge twice.
      const nextPaymentId = outcome.type === 'final' ? randomUUID() : paymentId;
      checkoutStore.setState({ paymentId: nextPaymentId, isAwaitingResult: false });
    },
    [api, paymentId, queryClient, t],
  );

  const payAction = useAction({
    run: (card: Schema<'Card'>) => submitPayment(client, paymentId, card),
    onSuccess: handleOutcome,
  });
  const hasSucceeded = lastOutcome?.type === 'final' && lastOutcome.payment.status === 'succeeded';
  const isConfirming = isAwaitingResult && !payAction.isPending && !hasSucceeded;
  // The server may still be pricing a request whose connection dropped.
  const mayArriveLate = lastOutcome?.type === 'not_received' && !payAction.isPending;
  usePaymentPolling(isFocused && (isConfirming || mayArriveLate) ? paymentId : null, handleOutcome);

  const receiptPaymentId = hasSucceeded ? paymentId : earlierPaymentId;
  useEffect(() => {
    // `replace` acts on the top screen, which a tapped notification can have changed.
    if (receiptPaymentId && isFocused) {
      router.replace(`/payments/${receiptPaymentId}`);
    }
  }, [receiptPaymentId, isFocused]);

  return {
    payAction,
    isConfirming,
    isConnectionLost: lastOutcome?.type === 'unknown',
    failure: lastOutcome && !isAwaitingResult ? getCheckoutFailure(lastOutcome, t) : null,
  };
}
