import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { usePaginatedQuery } from '../use-paginated-query';

type ReservationsQuery = UseInfiniteQueryResult<{ items: Schema<'TradeNameReservation'>[] }>;

export function useTradeNameReservations(): ReservationsQuery {
  const { client } = useDependencies();
  return usePaginatedQuery({
    queryKey: ['trade-names'],
    fetchPage: (cursor, signal) =>
      client.GET('/trade-names', { params: { query: { cursor } }, signal }),
  });
}
