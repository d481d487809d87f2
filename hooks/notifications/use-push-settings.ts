import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { useAction, type Action } from '../use-action';
import { useErrorToast } from '../use-error-toast';

type Setting = Schema<'NotificationSetting'>;

export function usePushSettings(): UseQueryResult<{ items: Setting[] }, unknown> {
  const { api } = useDependencies();
  return useQuery(api.queryOptions('get', '/notification-settings'));
}

export function useSetPushEnabled(kind: Setting['kind']): Action<boolean> {
  const { client, queryClient } = useDependencies();
  return useAction({
    run: async (isPushEnabled: boolean) => {
      await client.PUT('/notification-settings/{kind}', {
        params: { path: { kind } },
        body: { isPushEnabled },
      });
      // The switch stays disabled until it shows the stored value.
      await queryClient.invalidateQueries({ queryKey: ['get', '/notification-settings'] });
    },
    onError: useErrorToast(),
  });
}
