import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { ApiError } from '@/services/api-error';
import { openCheckout } from '@/services/checkout';
import { showToast } from '@/stores/toast-store';
import { createBillCheckoutItem, isBillPayable } from '@/utils/bills';
import { MAX_CHECKOUT_ITEMS } from '@/utils/checkout-items';
import { useAction, type Action } from '../use-action';
import { useLocale } from '../use-locale';

/** Confirms the current amounts with the agencies, then opens the Payment screen. */
export function usePayAll(): Action {
  const { client } = useDependencies();
  const { t } = useLocale();

  return useAction({
    run: async () => {
      const { items: bills, unavailableAgencies } = await getResponseBody(client.GET('/bills'));
      const items = bills
        .filter((bill) => isBillPayable(bill, unavailableAgencies))
        .map((bill) => createBillCheckoutItem(bill, bill.amountDueFils));
      if (items.length === 0 && unavailableAgencies.length > 0) {
        throw new ApiError('agency_unavailable', { agency: unavailableAgencies[0] });
      }
      return { items: items.slice(0, MAX_CHECKOUT_ITEMS), unavailableAgencies };
    },
    onSuccess: ({ items, unavailableAgencies }) => {
      if (items.length > 0) {
        openCheckout(items, unavailableAgencies);
      } else {
        showToast(t('home.nothingDue'));
      }
    },
  });
}
