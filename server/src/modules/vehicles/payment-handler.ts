import type { FastifyPluginAsync } from 'fastify';
import type { PaidQuoteHandler } from '../quotes/paid-quote-registry.js';
import { VEHICLE_RENEWAL_SERVICE } from './schemas.js';

const applyRenewal: PaidQuoteHandler = async ({ database, now }, quote, { expiryDate }) => {
  await database
    .updateTable('vehicles')
    .set({ expiry: expiryDate, updatedAt: now })
    .where('agencyReference', '=', quote.debtReference)
    .execute();
};

const vehiclePaymentHandler: FastifyPluginAsync = async (app) => {
  app.paidQuoteHandlers.add(VEHICLE_RENEWAL_SERVICE, applyRenewal);
};

export default vehiclePaymentHandler;
