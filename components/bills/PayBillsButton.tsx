import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CheckoutButton } from '@/components/payments/CheckoutButton';
import { useBillAmountValidation } from '@/hooks/bills/use-bill-amount-validation';
import { useLocale } from '@/hooks/use-locale';
import { getSelectionKey, type BillSelectionStore } from '@/stores/bill-selection-store';
import type { Schema } from '@/types/api';
import { createBillCheckoutItem } from '@/utils/bills';
import { sumAmountsFils } from '@/utils/checkout-items';
import { parseAmount } from '@/utils/parse-number';

interface PayBillsButtonProps {
  bills: Schema<'Bill'>[];
  selectionStore: BillSelectionStore;
}

export function PayBillsButton({ bills, selectionStore }: PayBillsButtonProps): ReactElement {
  const { t } = useLocale();
  const validateBillAmount = useBillAmountValidation();
  const selection = useStore(selectionStore);

  const selectedBills = bills.flatMap((bill) => {
    const amountText = selection[getSelectionKey(bill)];
    return amountText === undefined ? [] : { bill, amountText };
  });
  const items = selectedBills.map(({ bill, amountText }) =>
    createBillCheckoutItem(bill, parseAmount(amountText).value ?? 0),
  );
  const payLabel = t('bills.pay', { count: items.length, totalFils: sumAmountsFils(items) });

  return (
    <CheckoutButton
      items={items}
      label={items.length > 0 ? payLabel : t('bills.selectBills')}
      isDisabled={selectedBills.some(({ bill, amountText }) =>
        validateBillAmount(bill, amountText),
      )}
    />
  );
}
