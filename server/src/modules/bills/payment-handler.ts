import type { FastifyPluginAsync } from 'fastify';
import { validateDebtAmount } from '../payments/amount-rules.js';
import type { PaymentHandler } from '../payments/handler-registry.js';
import { listUserBills, storeBills, type UserBill } from './repository.js';

const billHandler: PaymentHandler<UserBill> = {
  loadRecords: ({ database, userId }) => listUserBills(database, userId),

  validateItem(item, bill) {
    validateDebtAmount(item.amountFils, bill);
    return {
      agency: bill.provider,
      agencyReference: bill.agencyReference,
      debtReference: bill.agencyReference,
      subject: bill.accountNumber,
      isPartial: item.amountFils < bill.amountDueFils,
    };
  },

  async applyPayment({ database, now }, items) {
    const balanceByBillId = new Map(items.map((item) => [item.refId, item.result.balance]));
    const bills = await database
      .selectFrom('bills')
      .selectAll()
      .where('id', 'in', [...balanceByBillId.keys()])
      .forUpdate()
      .execute();
    const updatedBills = bills.flatMap((bill) => {
      const balance = balanceByBillId.get(bill.id);
      if (!balance) {
        return [];
      }
      const paidAt = balance.amountFils === 0 ? now.toISOString() : null;
      return { ...bill, amountDueFils: balance.amountFils, version: balance.version, paidAt };
    });
    await storeBills(database, updatedBills, now);
  },
};

const billPaymentHandler: FastifyPluginAsync = async (app) => {
  app.paymentHandlers.add('bill', billHandler);
};

export default billPaymentHandler;
