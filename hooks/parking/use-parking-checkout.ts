import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { openQuoteCheckout } from '@/services/quote-checkout';
import { requestReminderPermission } from '@/services/reminder-scheduler';
import type { Schema } from '@/types/api';
import { useAction, type Action } from '../use-action';
import { useLocale } from '../use-locale';

/** Gets a quote and opens the Payment screen. A refused reminder permission does not stop it. */
export function useParkingCheckout(
  body: Schema<'ParkingQuoteRequest'>,
  onQuoted: (canRemind: boolean) => void,
): Action {
  const { client } = useDependencies();
  const locale = useLocale();

  return useAction({
    run: async () => ({
      quote: await getResponseBody(client.POST('/parking/quotes', { body })),
      canRemind: await requestReminderPermission(locale),
    }),
    onSuccess: ({ quote, canRemind }) => {
      onQuoted(canRemind);
      openQuoteCheckout(quote);
    },
  });
}
