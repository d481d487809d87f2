import type { FastifyPluginAsync } from 'fastify';
import type { PaidQuoteHandler } from '../quotes/paid-quote-registry.js';
import { formatParkingKey } from './parking-key.js';
import { listActiveSessions } from './repository.js';
import { PARKING_SERVICE } from './schemas.js';

/** An extension replaces the active session of its plate and zone, and takes over its minutes. */
const startSession: PaidQuoteHandler = async ({ database, userId, now }, quote, { endsAt }) => {
  if (!endsAt) {
    return;
  }
  const activeSessions = await listActiveSessions(database, userId, now);
  const extendedSession = activeSessions.find(
    (session) => formatParkingKey(session) === quote.debtReference,
  );
  if (extendedSession) {
    await database.deleteFrom('parkingSessions').where('id', '=', extendedSession.id).execute();
  }
  await database
    .updateTable('parkingSessions')
    .set((builder) => ({
      minutes: builder('minutes', '+', extendedSession?.minutes ?? 0),
      endsAt: new Date(endsAt),
    }))
    .where('id', '=', quote.id)
    .execute();
};

const parkingPaymentHandler: FastifyPluginAsync = async (app) => {
  app.paidQuoteHandlers.add(PARKING_SERVICE, startSession);
};

export default parkingPaymentHandler;
