import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { usePaginatedQuery } from '../use-paginated-query';

export function useFeedbackTickets(): UseInfiniteQueryResult<{
  items: Schema<'FeedbackTicket'>[];
}> {
  const { client } = useDependencies();
  return usePaginatedQuery({
    queryKey: ['feedback'],
    fetchPage: (cursor, signal) =>
      client.GET('/feedback', { params: { query: { cursor } }, signal }),
  });
}

export function useFeedbackTicket(id: string): UseQueryResult<Schema<'FeedbackTicket'>, unknown> {
  const { api } = useDependencies();
  return useQuery(api.queryOptions('get', '/feedback/{id}', { params: { path: { id } } }));
}
