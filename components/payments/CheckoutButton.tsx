import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { openCheckout } from '@/services/checkout';
import { MAX_CHECKOUT_ITEMS, type CheckoutItem } from '@/utils/checkout-items';

interface CheckoutButtonProps {
  label: string;
  items: CheckoutItem[];
  isDisabled?: boolean;
}

/** Takes `items` to the Payment screen. */
export function CheckoutButton({ label, items, isDisabled }: CheckoutButtonProps): ReactElement {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const hasTooManyItems = items.length > MAX_CHECKOUT_ITEMS;
  return (
    <ActionButton
      label={label}
      isDisabled={isDisabled || items.length === 0 || hasTooManyItems}
      action={{
        start: () => openCheckout(items),
        isPending: false,
        isOffline: !isOnline,
        errorMessage: hasTooManyItems
          ? t('payments.tooManyItems', { limit: MAX_CHECKOUT_ITEMS })
          : null,
      }}
    />
  );
}
