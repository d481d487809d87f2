import type { FastifyPluginAsync } from 'fastify';
import { deleteInBatches } from '../../database/batches.js';
import { MINUTE_MS } from '../../utils/time.js';
import { listRetentionQueries } from './rules.js';

const retentionJobs: FastifyPluginAsync = async (app) => {
  const { database, clock } = app.dependencies;
  app.jobs.add({
    name: 'delete-expired-rows',
    scope: 'cluster',
    intervalMs: 10 * MINUTE_MS,
    run: async (shutdownSignal) => {
      for (const query of listRetentionQueries(database, clock.now())) {
        await deleteInBatches(query, shutdownSignal);
      }
    },
  });
};

export default retentionJobs;
