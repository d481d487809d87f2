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
  /** Keeps the button enabled without items, so that a press can say what is missing. */
  onPressWithoutItems?: () => void;
}

/** Takes `items` to the Payment screen. */
export function CheckoutButton({
  label,
  items,
  isDisabled,
  onPressWithoutItems,
}: CheckoutButtonProps): ReactElement {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const isEmpty = items.length === 0;
  const hasTooManyItems = items.length > MAX_CHECKOUT_ITEMS;
  return (
    <ActionButton
      label={label}
      isDisabled={isDisabled || (isEmpty && !onPressWithoutItems) || hasTooManyItems}
      action={{
        start: () => (isEmpty ? onPressWithoutItems?.() : openCheckout(items)),
        isPending: false,
        isOffline: !isOnline,
        errorMessage: hasTooManyItems
          ? t('payments.tooManyItems', { limit: MAX_CHECKOUT_ITEMS })
          : null,
      }}
    />
  );
}
