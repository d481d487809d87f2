import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { ApiError } from '@/services/api-error';
import { openCheckout } from '@/services/checkout';
import { showToast } from '@/stores/toast-store';
import { MAX_CHECKOUT_ITEMS } from '@/utils/checkout-items';
import { useAction, type Action } from '../use-action';
import { useErrorToast } from '../use-error-toast';
import { useLocale } from '../use-locale';

/** Confirms the current bills and fines with their agencies, then opens the Payment screen. */
export function usePayAll(): Action {
  const { client } = useDependencies();
  const { t } = useLocale();
  const showErrorToast = useErrorToast();

  return useAction({
    run: async () => {
      const debts = await getResponseBody(client.GET('/debts'));
      if (debts.items.length === 0 && debts.unavailableAgencies.length > 0) {
        throw new ApiError('agency_unavailable', { agency: debts.unavailableAgencies[0] });
      }
      return debts;
    },
    onSuccess: ({ items, unavailableAgencies }) => {
      if (items.length === 0) {
        showToast(t('home.nothingDue'));
        return;
      }
      const selectableItems = items.map((debt) => ({ ...debt, isPartial: false }));
      openCheckout(selectableItems.slice(0, MAX_CHECKOUT_ITEMS), {
        selectableItems,
        omittedAgencies: unavailableAgencies,
      });
    },
    // Home stays mounted, so an inline error would outlive its cause.
    onError: showErrorToast,
  });
}
