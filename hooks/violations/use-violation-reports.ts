import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { usePaginatedQuery } from '../use-paginated-query';

export function useViolationReports(): UseInfiniteQueryResult<{
  items: Schema<'ViolationReport'>[];
}> {
  const { client } = useDependencies();
  return usePaginatedQuery({
    queryKey: ['violations'],
    fetchPage: (cursor, signal) =>
      client.GET('/violations', { params: { query: { cursor } }, signal }),
  });
}

export function useViolationReport(id: string): UseQueryResult<Schema<'ViolationReport'>, unknown> {
  const { api } = useDependencies();
  return useQuery(api.queryOptions('get', '/violations/{id}', { params: { path: { id } } }));
}
