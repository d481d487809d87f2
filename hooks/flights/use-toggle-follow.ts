import { useDependencies } from '@/context/dependencies';
import { getPushToken } from '@/services/push/push-token';
import type { Flight } from '@/utils/flights';
import { usePushPermission } from '../push/use-push-permission';
import { useAction, type Action } from '../use-action';
import { FOLLOWED_FLIGHTS_QUERY_KEY } from './use-flights';

export function useToggleFollow({ number: flightNumber, followed }: Flight): Action {
  const { client, pushService, queryClient } = useDependencies();
  const { requestPermission } = usePushPermission();

  return useAction({
    run: async () => {
      if (followed) {
        await client.DELETE('/push/{token}/flights/{flightNumber}', {
          params: { path: { token: getPushToken(), flightNumber } },
        });
      } else {
        await pushService.follow(flightNumber);
        await requestPermission();
      }
      await queryClient.invalidateQueries({ queryKey: FOLLOWED_FLIGHTS_QUERY_KEY });
    },
  });
}
