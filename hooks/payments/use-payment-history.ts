import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { usePaginatedQuery } from '../use-paginated-query';

export interface PaymentPage {
  items: Schema<'Payment'>[];
  nextCursor: string | null;
}

export const PAYMENT_HISTORY_QUERY_KEY = ['get', '/payments'];

export function usePaymentHistory(): UseInfiniteQueryResult<PaymentPage> {
  const { client } = useDependencies();
  return usePaginatedQuery({
    queryKey: PAYMENT_HISTORY_QUERY_KEY,
    fetchPage: (cursor, signal) =>
      client.GET('/payments', { params: { query: { cursor } }, signal }),
  });
}
