import { runTransaction } from '../../database/transaction.js';
import { assignInsertedValues } from '../../database/upsert.js';
import type { Dependencies } from '../../dependencies.js';
import { addToInboxes, pushToUsers } from '../notifications/create-notifications.js';
import type { ChargeResult, CreditResult } from './gateway.js';
import type { PaymentHandlerRegistry, PaymentScope } from './handler-registry.js';
import { formatPaymentNotification, type FinalStatus } from './notification-text.js';
import { createReceiptNumber } from './receipt-number.js';
import { assemblePayment, listItemRows, type PaymentItemRow } from './repository.js';
import type { Payment } from './schemas.js';

const STATUS_BY_CHARGE_STATUS: Record<ChargeResult['status'], FinalStatus> = {
  succeeded: 'succeeded',
  refunded: 'refunded',
  declined: 'failed',
  cancelled: 'failed',
};

interface ChargeOutcome {
  paymentId: string;
  result: ChargeResult;
  /** False when the payment's own response tells the user the result. */
  shouldPush: boolean;
}

/** Stores each item's result on the receipt and in its record. Returns the updated item rows. */
async function applyCreditResults(
  scope: PaymentScope,
  handlers: PaymentHandlerRegistry,
  itemRows: PaymentItemRow[],
  creditResults: CreditResult[],
): Promise<PaymentItemRow[]> {
  const paidItems = itemRows.map((row) => ({ ...row, result: creditResults[row.itemIndex] ?? {} }));
  const updatedRows = paidItems.map(({ result, ...row }) => ({
    ...row,
    balanceFils: result.balance?.amountFils ?? null,
    confirmationNumber: result.confirmationNumber ?? null,
    expiryDate: result.expiryDate ?? null,
    endsAt: result.endsAt ? new Date(result.endsAt) : null,
  }));
  // Every row exists; the upsert updates all of them with one statement.
  await scope.database
    .insertInto('paymentItems')
    .values(updatedRows)
    .onDuplicateKeyUpdate(
      assignInsertedValues(['balanceFils', 'confirmationNumber', 'expiryDate', 'endsAt']),
    )
    .execute();
  await handlers.applyItems(scope, paidItems);
  return updatedRows;
}

/** Ends a pending payment. The request and the reconciliation job can both call it; one has effect. */
export function recordChargeResult(
  { database, clock, pushSender }: Dependencies,
  handlers: PaymentHandlerRegistry,
  { paymentId, result, shouldPush }: ChargeOutcome,
): Promise<Payment> {
  const now = clock.now();
  const status = STATUS_BY_CHARGE_STATUS[result.status];
  const { processorRef, failureCode, creditResults } = result;
  const resultColumns =
    status === 'succeeded'
      ? { status, processorRef, receiptNumber: createReceiptNumber() }
      : { status, processorRef, failureCode: failureCode ?? 'not_processed' };

  return runTransaction(database, async (transaction) => {
    const row = await transaction
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', paymentId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    let itemRows = await listItemRows(transaction, [paymentId]);
    if (row.status !== 'pending') {
      return assemblePayment(row, itemRows);
    }
    await transaction
      .updateTable('payments')
      .set(resultColumns)
      .where('id', '=', paymentId)
      .execute();
    await transaction.deleteFrom('debtLocks').where('paymentId', '=', paymentId).execute();

    const { userId, totalFils } = row;
    // Once the account is deleted, no personal record may be written.
    if (userId !== null) {
      if (status === 'succeeded') {
        const scope = { database: transaction, userId, now };
        itemRows = await applyCreditResults(scope, handlers, itemRows, creditResults);
      }
      const text = formatPaymentNotification(status, totalFils);
      const notification = { ...text, userId, kind: 'payment', recordId: paymentId } as const;
      await addToInboxes(transaction, [notification], now);
      if (shouldPush) {
        await pushToUsers({ transaction, now, pushSender }, [notification]);
      }
    }
    return assemblePayment({ ...row, ...resultColumns }, itemRows);
  });
}
