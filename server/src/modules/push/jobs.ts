import type { FastifyPluginAsync } from 'fastify';
import { deleteExpiredRows } from '../../database/batches.js';
import { HOUR_MS } from '../../utils/time.js';

const pushJobs: FastifyPluginAsync = async (app) => {
  const { database, clock } = app.dependencies;
  app.jobs.add({
    name: 'delete-expired-push-rows',
    scope: 'cluster',
    intervalMs: HOUR_MS,
    run: async (shutdownSignal) => {
      for (const table of ['pushMessages', 'flightFollowers', 'pushTokens'] as const) {
        await deleteExpiredRows(database, table, clock.now(), shutdownSignal);
      }
    },
  });
};

export default pushJobs;
