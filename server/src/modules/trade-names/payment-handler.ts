import type { FastifyPluginAsync } from 'fastify';
import type { PaidQuoteHandler } from '../quotes/paid-quote-registry.js';
import { TRADE_NAME_SERVICE } from './schemas.js';

const confirmReservation: PaidQuoteHandler = async ({ database }, quote, result) => {
  await database
    .updateTable('tradeNameReservations')
    .set({ status: 'reserved', number: result.confirmationNumber, expiry: result.expiryDate })
    .where('id', '=', quote.id)
    .execute();
};

const tradeNamePaymentHandler: FastifyPluginAsync = async (app) => {
  app.paidQuoteHandlers.add(TRADE_NAME_SERVICE, confirmReservation);
};

export default tradeNamePaymentHandler;
