import { describe, expect, it } from 'vitest';
import { runSoak } from '../../soak/run-soak.js';
import { findViolations } from '../../soak/violations.js';

const RUN_TIMEOUT_MS = 180_000;

it('finds no violation in a short seeded run', { timeout: 2 * RUN_TIMEOUT_MS }, async () => {
  const signal = AbortSignal.timeout(RUN_TIMEOUT_MS);

  const report = await runSoak({ seed: 'test', paymentCount: 250, chargesPerKill: 100, signal });

  expect(report.totals.payments).toBeGreaterThanOrEqual(250);
  expect(Object.entries(report.violations).filter(([, ids]) => ids.length > 0)).toEqual([]);
});

describe('findViolations', () => {
  const createCharge = (paymentId: string) => ({ paymentId, status: 'succeeded', totalFils: 100 });
  const createPayment = (id: string, status = 'succeeded') => ({
    id,
    status,
    totalFils: 100,
    receiptNumber: status === 'succeeded' ? `LW-${id}` : null,
  });

  const charges = [createCharge('a'), createCharge('b')];
  const payments = [createPayment('a'), createPayment('b')];
  const debt = { name: 'bill', maxChargeCount: 2, paymentIds: new Set(['a', 'b']) };
  const bill = { id: 'bill', amountBilledFils: 300, amountDueFils: 100 };

  /** Without `overrides`, two partial payments of one bill that ran one after the other. */
  function listBrokenRules(overrides = {}) {
    const violations = findViolations({
      charges,
      payments,
      items: payments.map(({ id }) => ({ paymentId: id, refId: 'bill', amountFils: 100 })),
      bills: [bill],
      debts: [debt],
      pendingSnapshots: [['a'], ['b']],
      locks: [],
      reportedResults: [],
      errorLogLines: [],
      ...overrides,
    });
    return Object.keys(violations).filter((rule) => violations[rule].length > 0);
  }

  it('accepts two sequential partial payments', () => {
    expect(listBrokenRules()).toEqual([]);
  });

  it.each([
    ['charges of one debt that were pending together', { pendingSnapshots: [['a', 'b']] }],
    ['more charges than settle the debt', { debts: [{ ...debt, maxChargeCount: 1 }] }],
    ['two charges of one payment id', { charges: [...charges, createCharge('a')] }],
  ])('reports %s as a double charge', (_description, overrides) => {
    expect(listBrokenRules(overrides)).toEqual(['double_charge']);
  });

  it.each([
    ['charge_without_receipt_or_refund', { payments: [payments[0], createPayment('b', 'failed')] }],
    ['receipt_or_refund_without_charge', { payments: [...payments, createPayment('c')] }],
    ['pending_payment', { payments: [...payments, createPayment('c', 'pending')] }],
    ['unreleased_lock', { locks: [{ paymentId: 'a' }] }],
    ['wrong_bill_balance', { bills: [{ ...bill, amountDueFils: 200 }] }],
    ['changed_final_status', { reportedResults: [{ paymentId: 'a', status: 'failed' }] }],
  ])('reports %s', (rule, overrides) => {
    expect(listBrokenRules(overrides)).toEqual([rule]);
  });
});
