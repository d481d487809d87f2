import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { PUBLIC_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';

export function useForecast(): UseQueryResult<Schema<'Forecast'>, unknown> {
  const { api } = useDependencies();
  return useQuery(api.queryOptions('get', '/weather', {}, PUBLIC_QUERY));
}
