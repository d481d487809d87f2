import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { PAYMENT_HISTORY_QUERY_KEY, type PaymentPage } from './use-payment-history';

export const PAYMENT_POLL_INTERVAL_MS = 1500;

/** Reads a payment, and polls while it is pending. */
export function usePayment(id: string): UseQueryResult<Schema<'Payment'>, unknown> {
  const { api, queryClient } = useDependencies();
  const history = queryClient.getQueryState<InfiniteData<PaymentPage>>(PAYMENT_HISTORY_QUERY_KEY);
  const listedPayments = history?.data?.pages.flatMap((page) => page.items);

  return useQuery({
    ...api.queryOptions('get', '/payments/{id}', { params: { path: { id } } }),
    // The history holds whole payments, so each of its receipts also opens offline.
    initialData: listedPayments?.find((payment) => payment.id === id),
    initialDataUpdatedAt: history?.dataUpdatedAt,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PAYMENT_POLL_INTERVAL_MS,
  });
}
