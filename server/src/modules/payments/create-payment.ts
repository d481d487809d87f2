import type { Database } from '../../database/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { catchUnavailable } from '../../gateway/agency-gateway.js';
import type { PaymentHandlerRegistry, PricedItem } from './handler-registry.js';
import type { NormalizedPaymentRequest } from './normalize-request.js';
import { recordChargeResult } from './record-result.js';
import { findPayment, getUserPayment } from './repository.js';
import { reservePayment } from './reserve-payment.js';
import type { Payment, RequestedItem } from './schemas.js';

function serializeItems(items: RequestedItem[]): string {
  const itemKeys = items.map((item) => JSON.stringify([item.kind, item.refId, item.amountFils]));
  return itemKeys.sort().join();
}

/** Returns the stored payment when `request` repeats it. */
async function findRepeatedPayment(
  database: Database,
  { id, userId, items }: NormalizedPaymentRequest,
): Promise<Payment | null> {
  const payment = await findPayment(database, id);
  if (!payment) {
    return null;
  }
  if (payment.userId !== userId || serializeItems(payment.items) !== serializeItems(items)) {
    throw new ApiError('payment_id_conflict', `Payment ${id} has other items or another user`);
  }
  return payment;
}

/** docs/payments.md describes each step and the invariant that they keep. */
export async function createPayment(
  dependencies: Dependencies,
  handlers: PaymentHandlerRegistry,
  request: NormalizedPaymentRequest,
): Promise<Payment> {
  const { database, paymentGateway } = dependencies;
  const repeatedPayment = await findRepeatedPayment(database, request);
  if (repeatedPayment) {
    return repeatedPayment;
  }

  let items: PricedItem[];
  try {
    items = await reservePayment(dependencies, handlers, request);
  } catch (error) {
    // A parallel request with the same id can be the cause of the error.
    const parallelPayment = await findRepeatedPayment(database, request);
    if (parallelPayment) {
      return parallelPayment;
    }
    throw error;
  }

  const credits = items.map(({ kind, agency, agencyReference, amountFils }) => ({
    kind,
    agency,
    agencyReference,
    amountFils,
  }));
  const result = await catchUnavailable(
    paymentGateway.chargePayment({ paymentId: request.id, card: request.card, credits }),
  );
  // Without a result the card may have been charged, so the payment stays pending.
  if (!result) {
    return getUserPayment(database, request.userId, request.id);
  }
  return recordChargeResult(dependencies, handlers, {
    paymentId: request.id,
    result,
    shouldPush: false,
  });
}
