import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { AGENCY_ICONS } from '@/constants/agencies';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { ReceiptDetail } from '@/services/payment-details';
import { getItemSubtitle, getItemTitle } from '@/services/payment-text';
import { sumAmountsFils, type CheckoutItem } from '@/utils/checkout-items';

/** Inset, so that a balance is not read as part of the total. */
function ItemDetails({ details }: { details: ReceiptDetail[] }): ReactElement | null {
  const { tw } = useTheme();
  if (details.length === 0) {
    return null;
  }
  return (
    <View style={tw('mx-3.5 mb-3 rounded-control bg-background')}>
      {details.map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </View>
  );
}

export function PaymentTotal({ items }: { items: CheckoutItem[] }): ReactElement {
  const { tw } = useTheme();
  const { t, formatAmount } = useLocale();
  return (
    <View accessible style={tw('flex-row flex-wrap justify-between gap-x-3 px-3.5 py-2.5')}>
      <Typography variant="section">{t('payments.total')}</Typography>
      <Typography variant="section">{formatAmount(sumAmountsFils(items))}</Typography>
    </View>
  );
}

interface PaymentItemsProps<Item> {
  items: Item[];
  /** Returns the rows that follow an item. */
  listDetails?: (item: Item) => ReceiptDetail[];
}

export function PaymentItems<Item extends CheckoutItem>({
  items,
  listDetails,
}: PaymentItemsProps<Item>): ReactElement {
  const { t, formatAmount } = useLocale();
  return (
    <RowGroup>
      {items.map((item) => (
        <View key={`${item.kind}:${item.refId}`}>
          <ListRow
            icon={AGENCY_ICONS[item.agency]}
            title={getItemTitle(item, t)}
            subtitle={getItemSubtitle(item, t)}
            trailing={<Typography weight="semibold">{formatAmount(item.amountFils)}</Typography>}
          />
          {listDetails && <ItemDetails details={listDetails(item)} />}
        </View>
      ))}
      <PaymentTotal items={items} />
    </RowGroup>
  );
}
