import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

export function useVehicles(): UseQueryResult<Schema<'VehicleList'>, unknown> {
  const { api } = useDependencies();
  return useQuery(api.queryOptions('get', '/vehicles'));
}
