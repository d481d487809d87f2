import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

export const PAYMENT_POLL_INTERVAL_MS = 1500;

/** Reads a payment, and polls while it is pending. */
export function usePayment(id: string): UseQueryResult<Schema<'Payment'>, unknown> {
  const { api } = useDependencies();
  return useQuery({
    ...api.queryOptions('get', '/payments/{id}', { params: { path: { id } } }),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PAYMENT_POLL_INTERVAL_MS,
  });
}
