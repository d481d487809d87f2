import type { TFunction } from 'i18next';
import { getCardBrandKey } from '@/utils/card';
import { isolateLeftToRight } from '@/utils/characters';
import type { CheckoutItem } from '@/utils/checkout-items';

export function getItemTitle({ kind, agency }: CheckoutItem, t: TFunction): string {
  if (kind === 'renewal') {
    return agency === 'transport'
      ? t('payments.itemTitles.vehicleRenewal')
      : t('payments.itemTitles.licenceRenewal');
  }
  return t(`payments.itemTitles.${kind}`, { agency: t(`agencies.${agency}`) });
}

/** Names the first item, and counts the others. */
export function getPaymentTitle([firstItem, ...otherItems]: CheckoutItem[], t: TFunction): string {
  const title = firstItem ? getItemTitle(firstItem, t) : t('payments.title');
  const count = otherItems.length;
  return count > 0 ? t('payments.history.otherItems', { title, count }) : title;
}

export function getItemSubtitle({ kind, subject, isPartial }: CheckoutItem, t: TFunction): string {
  if (subject === null) {
    return '';
  }
  if (kind !== 'bill' && kind !== 'topup') {
    return isolateLeftToRight(subject);
  }
  const account = t('payments.account', { accountNumber: subject });
  return isPartial ? `${account}\n${t('payments.partialPayment')}` : account;
}

export function getCardBrandName(brand: string, t: TFunction): string {
  return t(`payments.cardBrands.${getCardBrandKey(brand)}`);
}
