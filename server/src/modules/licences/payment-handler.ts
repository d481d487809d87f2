import type { FastifyPluginAsync } from 'fastify';
import type { PaidQuoteHandler } from '../quotes/paid-quote-registry.js';
import { LICENCE_RENEWAL } from './service.js';

/** Updates the copy of every owner, since the payer need not be one. */
const storeRenewal: PaidQuoteHandler = async ({ database, now }, quote, { expiryDate }) => {
  await database
    .updateTable('licences')
    .set({ expiry: expiryDate, status: 'active', renewalBlocker: 'not_due', updatedAt: now })
    .where('number', '=', quote.subject)
    .execute();
};

const licencePaymentHandler: FastifyPluginAsync = async (app) => {
  app.paidQuoteHandlers.add(LICENCE_RENEWAL, storeRenewal);
};

export default licencePaymentHandler;
