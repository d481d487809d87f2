import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { TRANSIENT_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';

export function useDoctor(id: string): UseQueryResult<Schema<'Doctor'>, unknown> {
  const { api } = useDependencies();
  const params = { path: { id } };
  return useQuery(api.queryOptions('get', '/doctors/{id}', { params }, TRANSIENT_QUERY));
}

export function useFacility(id: string): UseQueryResult<Schema<'HealthFacility'>, unknown> {
  const { api } = useDependencies();
  const params = { path: { id } };
  return useQuery(api.queryOptions('get', '/health-facilities/{id}', { params }, TRANSIENT_QUERY));
}
