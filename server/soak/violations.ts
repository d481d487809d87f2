import type { CardCharge } from '../dev/simulator/payments/routes.js';
import type { Bill } from '../src/modules/bills/schemas.js';
import type { Payment, RequestedItem } from '../src/modules/payments/schemas.js';
import { groupBy } from '../src/utils/group-by.js';

/** The soak's own record of a debt, which does not depend on how the API identifies debts. */
export interface Debt {
  name: string;
  maxChargeCount: number;
  paymentIds: Set<string>;
}

export interface ReportedResult {
  paymentId: string;
  status: Payment['status'];
}

export interface DatabaseState {
  payments: Pick<Payment, 'id' | 'status' | 'totalFils' | 'receiptNumber'>[];
  items: (RequestedItem & { paymentId: string })[];
  locks: { paymentId: string }[];
  bills: Pick<Bill, 'id' | 'amountBilledFils' | 'amountDueFils'>[];
}

interface Observations extends DatabaseState {
  charges: CardCharge[];
  debts: Debt[];
  reportedResults: ReportedResult[];
  pendingSnapshots: string[][];
  errorLogLines: string[];
}

function getPaidIds(charges: CardCharge[]): Set<string> {
  const keptCharges = charges.filter((charge) => charge.status === 'succeeded');
  return new Set(keptCharges.map((charge) => charge.paymentId));
}

/**
 * The gateway declines a settled debt, so counting charges cannot show a missing debt lock. Two
 * charges that were pending together can: the second was priced without the result of the first.
 */
function findDoubleCharges({ charges, debts, pendingSnapshots }: Observations): string[] {
  const paidIds = getPaidIds(charges);
  const overchargedDebts = debts.filter(({ paymentIds, maxChargeCount }) => {
    const chargedIds = [...paymentIds].filter((id) => paidIds.has(id));
    const hasOverlap = (snapshot: string[]): boolean =>
      chargedIds.filter((id) => snapshot.includes(id)).length > 1;
    return (
      chargedIds.length > maxChargeCount ||
      (chargedIds.length > 1 && pendingSnapshots.some(hasOverlap))
    );
  });
  const repeatedIds = [...groupBy(charges, (charge) => charge.paymentId)]
    .filter(([, paymentCharges]) => paymentCharges.length > 1)
    .map(([paymentId]) => paymentId);
  return [...overchargedDebts.map((debt) => debt.name), ...repeatedIds];
}

function findWrongBalances({ bills, items, charges }: Observations): string[] {
  const paidIds = getPaidIds(charges);
  const paidItems = items.filter((item) => paidIds.has(item.paymentId));
  const paidItemsByRefId = groupBy(paidItems, (item) => item.refId);
  return bills
    .filter(({ id, amountBilledFils, amountDueFils }) => {
      const billItems = paidItemsByRefId.get(id) ?? [];
      const paidFils = billItems.reduce((sum, item) => sum + item.amountFils, 0);
      return amountDueFils !== amountBilledFils - paidFils;
    })
    .map((bill) => bill.id);
}

/** Returns, for each rule, the payments, debts or log lines that break it. */
export function findViolations(observations: Observations): Record<string, string[]> {
  const { charges, payments, locks, reportedResults, errorLogLines } = observations;
  const paymentById = new Map(payments.map((payment) => [payment.id, payment]));
  const chargeById = new Map(charges.map((charge) => [charge.paymentId, charge]));

  function isRecorded({ paymentId, status, totalFils }: CardCharge): boolean {
    const payment = paymentById.get(paymentId);
    const hasReceiptOrRefund = Boolean(payment?.receiptNumber) || status === 'refunded';
    return hasReceiptOrRefund && payment?.status === status && payment.totalFils === totalFils;
  }

  return {
    double_charge: findDoubleCharges(observations),
    charge_without_receipt_or_refund: charges
      .filter((charge) => !isRecorded(charge))
      .map((charge) => charge.paymentId),
    receipt_or_refund_without_charge: payments
      .filter(({ id, status }) => ['succeeded', 'refunded'].includes(status) && !chargeById.has(id))
      .map((payment) => payment.id),
    pending_payment: payments.filter(({ status }) => status === 'pending').map(({ id }) => id),
    unreleased_lock: locks.map((lock) => lock.paymentId),
    wrong_bill_balance: findWrongBalances(observations),
    changed_final_status: reportedResults
      .filter(
        ({ paymentId, status }) =>
          status !== 'pending' && paymentById.get(paymentId)?.status !== status,
      )
      .map((result) => result.paymentId),
    server_error: errorLogLines,
  };
}
