import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { TRANSIENT_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';

export function useInstitution(id: string): UseQueryResult<Schema<'Institution'>, unknown> {
  const { api } = useDependencies();
  const params = { path: { id } };
  return useQuery(api.queryOptions('get', '/institutions/{id}', { params }, TRANSIENT_QUERY));
}
