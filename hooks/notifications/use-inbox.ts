import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { useAction, type Action } from '../use-action';
import { useErrorToast } from '../use-error-toast';
import { usePaginatedQuery } from '../use-paginated-query';

export function useNotifications(): UseInfiniteQueryResult<{ items: Schema<'Notification'>[] }> {
  const { client } = useDependencies();
  // The tab stays mounted, so this is what refetches a stale list on each return to it.
  const isFocused = useIsFocused();
  return usePaginatedQuery({
    queryKey: ['notifications'],
    enabled: isFocused,
    fetchPage: (cursor, signal) =>
      client.GET('/notifications', { params: { query: { cursor } }, signal }),
  });
}

export function useMarkRead(id: string): Action {
  const { client } = useDependencies();
  return useAction({
    run: () => client.POST('/notifications/{id}/read', { params: { path: { id } } }),
    onError: useErrorToast(),
  });
}

export function useMarkAllRead(): Action {
  const { client } = useDependencies();
  return useAction({ run: () => client.POST('/notifications/read'), onError: useErrorToast() });
}
