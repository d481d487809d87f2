import type { Schema } from '@/types/api';
import type { Locale } from './locale';
import { getCardBrandName } from './payment-text';

/** One labelled value of a receipt, on screen and in its PDF. */
export interface ReceiptDetail {
  label: string;
  value: string;
  isReference?: boolean;
}

/** What the agency reported for a paid item. */
export function listItemDetails(
  { kind, balanceFils, confirmationNumber, expiryDate, endsAt }: Schema<'PaymentItem'>,
  { t, formatAmount, formatDate, formatDateTime }: Locale,
): ReceiptDetail[] {
  const details: ReceiptDetail[] = [];
  const isReservation = kind === 'trade_name';
  if (balanceFils !== null && balanceFils > 0) {
    const label = t(`payments.receipt.${kind === 'topup' ? 'newBalance' : 'remainingDue'}`);
    details.push({ label, value: formatAmount(balanceFils) });
  }
  if (confirmationNumber !== null) {
    const label = t(`payments.receipt.${isReservation ? 'reservationNumber' : 'reference'}`);
    details.push({ label, value: confirmationNumber, isReference: true });
  }
  if (expiryDate !== null) {
    const label = t(`payments.receipt.${isReservation ? 'reservedUntil' : 'newExpiryDate'}`);
    details.push({ label, value: formatDate(expiryDate) });
  }
  if (endsAt !== null) {
    details.push({ label: t('payments.receipt.parkingEnds'), value: formatDateTime(endsAt) });
  }
  return details;
}

export function listPaymentDetails(
  { status, receiptNumber, createdAt, cardBrand, cardLast4 }: Schema<'Payment'>,
  { t, formatDateTime }: Locale,
): ReceiptDetail[] {
  const details: ReceiptDetail[] = [];
  if (receiptNumber !== null) {
    details.push({ label: t('payments.receipt.number'), value: receiptNumber, isReference: true });
  }
  details.push({
    label: status === 'succeeded' ? t('payments.receipt.paidOn') : t('common.date'),
    value: formatDateTime(createdAt),
  });
  if (cardBrand !== null && cardLast4 !== null) {
    const brand = getCardBrandName(cardBrand, t);
    details.push({
      label: t('payments.receipt.card'),
      value: t('payments.receipt.cardEnding', { brand, last4: cardLast4 }),
    });
  }
  return details;
}
