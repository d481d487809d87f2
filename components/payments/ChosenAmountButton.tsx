import type { ReactElement } from 'react';
import type { ChosenAmount } from '@/hooks/payments/use-chosen-amount';
import { useLocale } from '@/hooks/use-locale';
import { joinDetails } from '@/utils/characters';
import type { CheckoutItem } from '@/utils/checkout-items';
import { CheckoutButton } from './CheckoutButton';

interface ChosenAmountButtonProps {
  label: string;
  item: Omit<CheckoutItem, 'amountFils' | 'isPartial'>;
  amount: ChosenAmount;
}

/** Takes `item` to the Payment screen, or shows why `amount` cannot be paid. */
export function ChosenAmountButton({ label, item, amount }: ChosenAmountButtonProps): ReactElement {
  const { formatAmount } = useLocale();
  const { amountFils, showError } = amount;
  return (
    <CheckoutButton
      label={joinDetails(label, amountFils !== null && formatAmount(amountFils))}
      items={amountFils === null ? [] : [{ ...item, amountFils, isPartial: false }]}
      onPressWithoutItems={showError}
    />
  );
}
