import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import { assignInsertedValues } from '../../database/upsert.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotifications } from '../notifications/create-notifications.js';
import type { ChargeResult, CreditResult } from './gateway.js';
import type { PaidItem, PaymentHandlerRegistry } from './handler-registry.js';
import { formatPaymentNotification, type FinalStatus } from './notification-text.js';
import { createReceiptNumber } from './receipt-number.js';
import { listItemRows } from './repository.js';

const STATUS_BY_CHARGE_STATUS: Record<ChargeResult['status'], FinalStatus> = {
  succeeded: 'succeeded',
  refunded: 'refunded',
  declined: 'failed',
  cancelled: 'failed',
};

async function storeCreditResults(
  transaction: Database,
  paymentId: string,
  creditResults: CreditResult[],
): Promise<PaidItem[]> {
  const itemRows = await listItemRows(transaction, [paymentId]);
  const paidItems = itemRows.map((row) => ({ ...row, result: creditResults[row.itemIndex] ?? {} }));
  const updatedRows = paidItems.map(({ result, ...row }) => ({
    ...row,
    balanceFils: result.balance?.amountFils ?? null,
    confirmationNumber: result.confirmationNumber ?? null,
    expiryDate: result.expiryDate ?? null,
    endsAt: result.endsAt ? new Date(result.endsAt) : null,
  }));
  // Every row exists; the upsert updates all of them with one statement.
  await transaction
    .insertInto('paymentItems')
    .values(updatedRows)
    .onDuplicateKeyUpdate(
      assignInsertedValues(['balanceFils', 'confirmationNumber', 'expiryDate', 'endsAt']),
    )
    .execute();
  return paidItems;
}

/** Ends a pending payment. The request and the reconciliation job can both call it; one has effect. */
export async function recordChargeResult(
  { database, clock, pushSender }: Dependencies,
  handlers: PaymentHandlerRegistry,
  paymentId: string,
  { status: chargeStatus, failureCode, processorRef, creditResults }: ChargeResult,
): Promise<void> {
  const now = clock.now();
  const status = STATUS_BY_CHARGE_STATUS[chargeStatus];
  const outcomeColumns =
    status === 'succeeded'
      ? { receiptNumber: createReceiptNumber() }
      : { failureCode: failureCode ?? 'not_processed' };

  await runTransaction(database, async (transaction) => {
    const payment = await transaction
      .selectFrom('payments')
      .select(['userId', 'totalFils', 'status'])
      .where('id', '=', paymentId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (payment.status !== 'pending') {
      return;
    }
    await transaction
      .updateTable('payments')
      .set({ status, processorRef, ...outcomeColumns })
      .where('id', '=', paymentId)
      .execute();
    await transaction.deleteFrom('debtLocks').where('paymentId', '=', paymentId).execute();

    const { userId, totalFils } = payment;
    // The account was deleted, so no personal record may be written.
    if (userId === null) {
      return;
    }
    if (status === 'succeeded') {
      const paidItems = await storeCreditResults(transaction, paymentId, creditResults);
      await handlers.applyItems({ database: transaction, userId, now }, paidItems);
    }
    const text = formatPaymentNotification(status, totalFils);
    const notification = { ...text, userId, kind: 'payment', recordId: paymentId } as const;
    await createNotifications({ transaction, now, pushSender }, [notification]);
  });
}
