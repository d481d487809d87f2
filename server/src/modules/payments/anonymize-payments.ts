import type { Database } from '../../database/database.js';

/** Keeps each payment's date, status, amounts, kinds, agencies, receiptNumber and processorRef. */
export async function anonymizePayments(transaction: Database, userId: string): Promise<void> {
  // recordChargeResult takes the same lock: it either ends before this, or finds no user.
  const payments = await transaction
    .selectFrom('payments')
    .select('id')
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  if (payments.length === 0) {
    return;
  }

  const paymentIds = payments.map((payment) => payment.id);
  await transaction
    .updateTable('payments')
    .set({ userId: null, cardBrand: null, cardLast4: null })
    .where('id', 'in', paymentIds)
    .execute();
  await transaction
    .updateTable('paymentItems')
    .set({
      refId: '',
      agencyReference: '',
      subject: null,
      balanceFils: null,
      confirmationNumber: null,
      expiryDate: null,
      endsAt: null,
    })
    .where('paymentId', 'in', paymentIds)
    .execute();
}
