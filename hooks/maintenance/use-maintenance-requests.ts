import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { usePaginatedQuery } from '../use-paginated-query';

export function useMaintenanceRequests(): UseInfiniteQueryResult<{
  items: Schema<'MaintenanceRequest'>[];
}> {
  const { client } = useDependencies();
  return usePaginatedQuery({
    queryKey: ['maintenance'],
    fetchPage: (cursor, signal) =>
      client.GET('/maintenance-requests', { params: { query: { cursor } }, signal }),
  });
}

export function useMaintenanceRequest(
  id: string,
): UseQueryResult<Schema<'MaintenanceRequest'>, unknown> {
  const { api } = useDependencies();
  return useQuery(
    api.queryOptions('get', '/maintenance-requests/{id}', { params: { path: { id } } }),
  );
}
