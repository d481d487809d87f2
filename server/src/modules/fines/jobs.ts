import type { FastifyPluginAsync } from 'fastify';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { deleteLookupFines } from './repository.js';

const LOOKUP_RETENTION_MS = 7 * DAY_MS;

const fineJobs: FastifyPluginAsync = async (app) => {
  const { database, clock } = app.dependencies;
  app.jobs.add({
    name: 'delete-lookup-fines',
    scope: 'cluster',
    intervalMs: DAY_MS,
    run: () => deleteLookupFines(database, addMilliseconds(clock.now(), -LOOKUP_RETENTION_MS)),
  });
};

export default fineJobs;
