import { useEffect, useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import { announceEarlierPayment } from '@/services/checkout';
import { findEarlierPayment } from '@/services/payment-requests';

/** Checks once, as the Payment screen opens, for a payment that this checkout would repeat. */
export function useEarlierPaymentId(): string | null {
  const { client } = useDependencies();
  const [earlierPaymentId, setEarlierPaymentId] = useState<string | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void findEarlierPayment(client, controller.signal).then((payment) => {
      if (payment) {
        announceEarlierPayment();
        setEarlierPaymentId(payment.id);
      }
    });
    return () => controller.abort();
  }, [client]);

  return earlierPaymentId;
}
