import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { getItemSubtitle, getItemTitle } from '@/services/payment-text';
import { checkoutStore, toggleCheckoutItem } from '@/stores/checkout-store';
import { MAX_CHECKOUT_ITEMS } from '@/utils/checkout-items';
import { PaymentTotal } from './PaymentItems';

export function PaymentItemSelector(): ReactElement {
  const { t, formatAmount } = useLocale();
  const { items, selectableItems } = useStore(checkoutStore);
  return (
    <>
      {selectableItems.length > MAX_CHECKOUT_ITEMS && (
        <Notice message={t('payments.tooManyItems', { limit: MAX_CHECKOUT_ITEMS })} />
      )}
      <RowGroup>
        {selectableItems.map((item) => (
          <CheckboxRow
            key={item.refId}
            title={getItemTitle(item, t)}
            subtitle={getItemSubtitle(item, t)}
            trailing={<Typography weight="semibold">{formatAmount(item.amountFils)}</Typography>}
            isChecked={items.some(({ refId }) => refId === item.refId)}
            onToggle={() => toggleCheckoutItem(item.refId)}
          />
        ))}
        <PaymentTotal items={items} />
      </RowGroup>
    </>
  );
}
