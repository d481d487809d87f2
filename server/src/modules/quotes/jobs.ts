import type { FastifyPluginAsync } from 'fastify';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.js';
import { deleteUnpaidQuotes } from './repository.js';

/** For this long, paying an expired quote gives quote_expired rather than not_found. */
const EXPIRED_QUOTE_RETENTION_MS = DAY_MS;

const quoteJobs: FastifyPluginAsync = async (app) => {
  const { database, clock } = app.dependencies;
  app.jobs.add({
    name: 'delete-unpaid-quotes',
    scope: 'cluster',
    intervalMs: HOUR_MS,
    run: () =>
      deleteUnpaidQuotes(database, addMilliseconds(clock.now(), -EXPIRED_QUOTE_RETENTION_MS)),
  });
};

export default quoteJobs;
