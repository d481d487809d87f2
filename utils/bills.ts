import type { AgencyId, Schema } from '@/types/api';
import type { CheckoutItem } from './checkout-items';

type Bill = Schema<'Bill'>;

export type BillDisplayStatus = Bill['status'] | 'overdue';

export function getBillDisplayStatus(bill: Bill, today: string): BillDisplayStatus {
  return bill.status === 'unpaid' && bill.dueDate < today ? 'overdue' : bill.status;
}

/** A balance below `minPartialFils` is payable in full. */
export function getMinimumPaymentFils(bill: Bill): number {
  return Math.min(bill.minPartialFils ?? 1, bill.amountDueFils);
}

export function createBillCheckoutItem(bill: Bill, amountFils: number): CheckoutItem {
  return {
    kind: 'bill',
    refId: bill.id,
    amountFils,
    agency: bill.provider,
    subject: bill.accountNumber,
    isPartial: amountFils < bill.amountDueFils,
  };
}

/** The balance of an unavailable agency's bill cannot be confirmed, so it is not offered. */
export function isBillPayable(bill: Bill, unavailableAgencies: AgencyId[]): boolean {
  return bill.amountDueFils > 0 && !unavailableAgencies.includes(bill.provider);
}
