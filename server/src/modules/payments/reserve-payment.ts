import type { Database } from '../../database/database.js';
import { isDuplicateKeyError } from '../../database/errors.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { createUnavailableError } from '../../gateway/agency-gateway.js';
import { computeHmac } from '../../utils/hmac.js';
import type { PaymentHandlerRegistry, PricedItem } from './handler-registry.js';
import type { NormalizedPaymentRequest } from './normalize-request.js';

async function insertPendingPayment(
  transaction: Database,
  { id, userId, card, cardBrand }: NormalizedPaymentRequest,
  items: PricedItem[],
  createdAt: Date,
): Promise<void> {
  const totalFils = items.reduce((sum, item) => sum + item.amountFils, 0);
  const cardLast4 = card.number.slice(-4);
  await transaction
    .insertInto('payments')
    .values({ id, userId, status: 'pending', totalFils, cardBrand, cardLast4, createdAt })
    .execute();

  const itemRows = items.map(({ debtReference: _debtReference, ...item }, itemIndex) => ({
    ...item,
    paymentId: id,
    itemIndex,
  }));
  await transaction.insertInto('paymentItems').values(itemRows).execute();
}

/** The key is the agency's own reference, since two users can link one account. */
async function lockDebts(
  transaction: Database,
  secret: string,
  paymentId: string,
  debts: PricedItem[],
): Promise<void> {
  const locks = debts
    .map((debt) => computeHmac(secret, 'debt', debt.kind, debt.agency, String(debt.debtReference)))
    // A fixed order keeps two payments from each holding a lock that the other needs.
    .sort((first, second) => first.compare(second))
    .map((debtKeyHash) => ({ debtKeyHash, paymentId }));
  try {
    await transaction.insertInto('debtLocks').values(locks).execute();
  } catch (error) {
    throw isDuplicateKeyError(error)
      ? new ApiError('payment_in_progress', 'Another pending payment holds the lock of an item')
      : error;
  }
}

/** Prices the items, then stores the payment as pending and locks its debts in one transaction. */
export async function reservePayment(
  { database, paymentGateway, config, clock }: Dependencies,
  handlers: PaymentHandlerRegistry,
  request: NormalizedPaymentRequest,
): Promise<PricedItem[]> {
  if (!paymentGateway.isAvailable()) {
    throw createUnavailableError('payments');
  }
  const { userId } = request;
  const items = await handlers.priceItems({ database, userId, now: clock.now() }, request.items);
  const debts = items.filter((item) => item.debtReference !== null);

  await runTransaction(database, async (transaction) => {
    const now = clock.now();
    await insertPendingPayment(transaction, request, items, now);
    if (debts.length > 0) {
      await lockDebts(transaction, config.HMAC_SECRET, request.id, debts);
      // Another payment can have ended between the first pricing and the lock.
      await handlers.priceItems({ database: transaction, userId, now }, debts);
    }
  });
  return items;
}
