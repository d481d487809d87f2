import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { openQuoteCheckout } from '@/services/quote-checkout';
import { useAction, type Action } from '../use-action';

export function useRenewVehicle(id: string): Action {
  const { client } = useDependencies();
  const params = { path: { id } };
  return useAction({
    run: () => getResponseBody(client.POST('/vehicles/{id}/renewal-quotes', { params })),
    onSuccess: openQuoteCheckout,
  });
}
