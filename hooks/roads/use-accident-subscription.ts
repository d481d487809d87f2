import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { getPushToken } from '@/services/push/push-token';
import { usePushPermission } from '../push/use-push-permission';
import { useAction, type Action } from '../use-action';
import { useErrorToast } from '../use-error-toast';

const QUERY_KEY = ['push', 'accidents'];

interface AccidentSubscription {
  isSubscribed: boolean;
  updateAction: Action<boolean>;
}

export function useAccidentSubscription(): AccidentSubscription {
  const { client, pushService, queryClient } = useDependencies();
  const { requestPermission } = usePushPermission();
  const { data: subscription } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () =>
      getResponseBody(
        client.GET('/push/{token}/accidents', { params: { path: { token: getPushToken() } } }),
      ),
  });

  const updateAction = useAction({
    run: async (isSubscribed: boolean) => {
      const token = getPushToken();
      await pushService.register(token);
      await client.PUT('/push/{token}/accidents', {
        params: { path: { token } },
        body: { isSubscribed },
      });
      queryClient.setQueryData(QUERY_KEY, { isSubscribed });
      if (isSubscribed) {
        await requestPermission();
      }
    },
    onError: useErrorToast(),
  });
  return { isSubscribed: subscription?.isSubscribed ?? false, updateAction };
}
