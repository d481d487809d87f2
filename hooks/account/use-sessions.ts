import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

export function useSessions(): UseQueryResult<{ items: Schema<'DeviceSession'>[] }, unknown> {
  const { api } = useDependencies();
  return useQuery(api.queryOptions('get', '/me/sessions'));
}

export function useHasOtherSessions(): boolean {
  return useSessions().data?.items.some((session) => !session.isCurrent) ?? false;
}
