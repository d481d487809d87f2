import type { TFunction } from 'i18next';
import type { ErrorCode, Schema } from '@/types/api';
import { getErrorMessage } from './api-error';
import type { PaymentOutcome } from './payment-requests';

export interface CheckoutFailure {
  message: string;
  /** False when the items themselves cannot be paid, with any card. */
  isRetryable: boolean;
}

type FailureCode = ErrorCode | Schema<'PaymentFailureCode'>;

const RETRYABLE_CODES: FailureCode[] = [
  'card_declined',
  'card_expired',
  'insufficient_funds',
  'card_number_invalid',
  'not_processed',
  'agency_unavailable',
  'rate_limited',
  'unauthorized',
];

export function getCheckoutFailure(outcome: PaymentOutcome, t: TFunction): CheckoutFailure | null {
  if (outcome.type === 'not_received') {
    return { message: t('payments.notReceived'), isRetryable: true };
  }
  if (outcome.type === 'rejected') {
    return {
      message: getErrorMessage(outcome.error, t),
      isRetryable: RETRYABLE_CODES.includes(outcome.error.code),
    };
  }
  if (outcome.type === 'final' && outcome.payment.failureCode) {
    const { failureCode } = outcome.payment;
    return {
      message: t(`payments.failures.${failureCode}`),
      isRetryable: RETRYABLE_CODES.includes(failureCode),
    };
  }
  return null;
}
