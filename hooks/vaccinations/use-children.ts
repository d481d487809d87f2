import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import type { Schema } from '@/types/api';
import { refreshDoseStatuses } from '@/utils/doses';
import { useToday } from '../use-now';

type Child = Schema<'Child'>;

export function useChildren(): UseQueryResult<{ items: Child[] }, unknown> {
  const { api } = useDependencies();
  const today = useToday();
  return useQuery({
    ...api.queryOptions('get', '/children'),
    select: ({ items }) => ({ items: items.map((child) => refreshDoseStatuses(child, today)) }),
  });
}

/** Returns a function that puts a write's response into the list, ahead of the list's refetch. */
export function useCacheChild(): (request: Promise<{ data?: Child }>) => Promise<Child> {
  const { api, queryClient } = useDependencies();
  const { queryKey } = api.queryOptions('get', '/children');

  return async (request) => {
    const child = await getResponseBody(request);
    const items = queryClient.getQueryData<{ items: Child[] }>(queryKey)?.items;
    if (items) {
      const childById = new Map([...items, child].map((item) => [item.id, item]));
      queryClient.setQueryData(queryKey, { items: [...childById.values()] });
    }
    return child;
  };
}
