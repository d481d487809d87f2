import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

export function useTopUpAccounts(
  provider: Schema<'TopUpProvider'>,
): UseQueryResult<{ items: Schema<'TopUpAccount'>[] }, unknown> {
  const { api } = useDependencies();
  return useQuery(
    api.queryOptions('get', '/top-ups/{provider}', { params: { path: { provider } } }),
  );
}
