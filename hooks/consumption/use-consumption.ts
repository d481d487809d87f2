import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

export function useConsumption(
  accountId: string,
): UseQueryResult<{ items: Schema<'Consumption'>[] }, unknown> {
  const { api } = useDependencies();
  return useQuery(api.queryOptions('get', '/consumption', { params: { query: { accountId } } }));
}
