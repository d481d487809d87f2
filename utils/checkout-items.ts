import type { Schema } from '@/types/api';

export const MAX_CHECKOUT_ITEMS = 50;

/** What the Payment screen sends, and what it needs to show the item as the receipt will. */
export type CheckoutItem = Pick<
  Schema<'PaymentItem'>,
  'kind' | 'refId' | 'amountFils' | 'agency' | 'subject' | 'isPartial'
>;

export function sumAmountsFils(items: { amountFils: number }[]): number {
  return items.reduce((totalFils, item) => totalFils + item.amountFils, 0);
}
