import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { openQuoteCheckout } from '@/services/quote-checkout';
import { useAction, type Action } from '../use-action';

export function useLicenceRenewal(number: string): Action {
  const { client } = useDependencies();
  return useAction({
    run: () => getResponseBody(client.POST('/licences/renewal-quotes', { body: { number } })),
    onSuccess: openQuoteCheckout,
  });
}
