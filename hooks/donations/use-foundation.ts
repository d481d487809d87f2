import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

export function useFoundation(
  id: Schema<'FoundationId'>,
): UseQueryResult<Schema<'Foundation'>, unknown> {
  const { api } = useDependencies();
  return useQuery(api.queryOptions('get', '/foundations/{id}', { params: { path: { id } } }));
}
