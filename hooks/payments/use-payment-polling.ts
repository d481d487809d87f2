import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import { fetchPaymentOutcome, type PaymentOutcome } from '@/services/payment-requests';
import { PAYMENT_POLL_INTERVAL_MS } from './use-payment';

/**
 * Polls while `paymentId` is not null. It bypasses the query cache, because a cached 404 from an
 * earlier attempt under the same id would read as "not charged".
 */
export function usePaymentPolling(
  paymentId: string | null,
  onOutcome: (outcome: PaymentOutcome) => void,
): void {
  const { client } = useDependencies();

  useEffect(() => {
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function pollPayment(id: string): Promise<void> {
      const outcome = await fetchPaymentOutcome(client, id);
      if (isActive) {
        timer = setTimeout(() => void pollPayment(id), PAYMENT_POLL_INTERVAL_MS);
        onOutcome(outcome);
      }
    }

    if (paymentId) {
      void pollPayment(paymentId);
    }
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [client, paymentId, onOutcome]);
}
