import type { FastifyPluginAsync } from 'fastify';
import { ApiError } from '../../errors/api-error.js';
import { validateFixedAmount } from '../payments/amount-rules.js';
import type { PaymentHandler } from '../payments/handler-registry.js';
import { listFinesByIds, upsertFineRows, type FineRow } from './repository.js';

const fineHandler: PaymentHandler<FineRow> = {
  loadRecords: ({ database }, refIds) => listFinesByIds(database, refIds),

  validateItem(item, fine) {
    if (fine.status === 'paid') {
      throw new ApiError('item_already_paid', `Fine ${fine.id} has status paid`);
    }
    validateFixedAmount(item.amountFils, fine.amountFils);
    return {
      agency: 'police',
      agencyReference: fine.number,
      debtReference: fine.number,
      subject: `${fine.plate} · ${fine.number}`,
      isPartial: false,
    };
  },

  async applyPayment({ database, now }, items) {
    const versionById = new Map(items.map((item) => [item.refId, item.result.balance?.version]));
    const fines = await listFinesByIds(database, [...versionById.keys()]);
    const paidFines = fines.map((fine): FineRow => ({
      ...fine,
      status: 'paid',
      version: versionById.get(fine.id) ?? fine.version,
    }));
    await upsertFineRows(database, paidFines, now);
  },
};

const finePaymentHandler: FastifyPluginAsync = async (app) => {
  app.paymentHandlers.add('fine', fineHandler);
};

export default finePaymentHandler;
