import { checkoutStore } from '@/stores/checkout-store';
import type { Schema } from '@/types/api';
import { getResponseBody, type ApiClient } from './api-client';
import { ApiError, getErrorCode } from './api-error';

export type PaymentOutcome =
  | { type: 'final'; payment: Schema<'Payment'> }
  /** The server refused the request and stored nothing. */
  | { type: 'rejected'; error: ApiError }
  /** The server has no payment with this id. A delayed request can still create it. */
  | { type: 'not_received' }
  | { type: 'pending' }
  /** A delayed earlier request took this id, so the result to wait for is that payment's. */
  | { type: 'id_conflict' }
  /** No usable response arrived, so the card may or may not have been charged. */
  | { type: 'unknown' };

function getOutcomeOfPayment(payment: Schema<'Payment'>): PaymentOutcome {
  return payment.status === 'pending' ? { type: 'pending' } : { type: 'final', payment };
}

/** Any other server error, and a proxy's response of any status, can follow the charge. */
function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'service_unavailable') {
    return false;
  }
  return error.code === 'agency_unavailable' || (error.problem.status ?? 500) < 500;
}

/** Stores that the payment is in flight before sending it, so that a restart resumes it. */
export async function submitPayment(
  client: ApiClient,
  paymentId: string,
  card: Schema<'Card'>,
): Promise<PaymentOutcome> {
  const items = checkoutStore
    .getState()
    .items.map(({ kind, refId, amountFils }) => ({ kind, refId, amountFils }));
  await checkoutStore.setState({ isAwaitingResult: true });
  try {
    const body = { id: paymentId, items, card };
    return getOutcomeOfPayment(await getResponseBody(client.POST('/payments', { body })));
  } catch (error) {
    if (getErrorCode(error) === 'payment_id_conflict') {
      return { type: 'id_conflict' };
    }
    return isRejection(error) ? { type: 'rejected', error } : { type: 'unknown' };
  }
}

export async function fetchPaymentOutcome(client: ApiClient, id: string): Promise<PaymentOutcome> {
  try {
    const params = { path: { id } };
    return getOutcomeOfPayment(await getResponseBody(client.GET('/payments/{id}', { params })));
  } catch (error) {
    return getErrorCode(error) === 'not_found' ? { type: 'not_received' } : { type: 'unknown' };
  }
}

function isRepeatedByCheckout({ id, status, items }: Schema<'Payment'>): boolean {
  const checkout = checkoutStore.getState();
  const hasSameItem = items.some(({ refId }) =>
    checkout.items.some((item) => item.refId === refId),
  );
  return (
    !checkout.isAwaitingResult &&
    (id === checkout.paymentId || (status === 'pending' && hasSameItem))
  );
}

/**
 * Finds a payment that this phone is not waiting for: a delayed request that took the checkout's
 * id, or a pending payment of the same item from before a sign-out or from another phone.
 */
export async function findEarlierPayment(
  client: ApiClient,
  signal: AbortSignal,
): Promise<Schema<'Payment'> | undefined> {
  const page = await getResponseBody(client.GET('/payments', { signal })).catch(() => null);
  return page?.items.find(isRepeatedByCheckout);
}
