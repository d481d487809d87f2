import type { FastifyPluginAsync } from 'fastify';
import { MINUTE_MS } from '../../utils/time.js';
import { refreshRecords } from './refresh-records.js';
import { iterateUnprocessedUsers } from './user-ranges.js';

const JOB_NAME = 'refresh-deadline-records';

const deadlineJobs: FastifyPluginAsync = async ({ jobs, dependencies }) => {
  jobs.add({
    name: JOB_NAME,
    scope: 'cluster',
    intervalMs: 10 * MINUTE_MS,
    run: async (shutdownSignal) => {
      for await (const users of iterateUnprocessedUsers(dependencies, JOB_NAME)) {
        if (shutdownSignal.aborted) {
          return;
        }
        await refreshRecords(dependencies, users);
      }
    },
  });
};

export default deadlineJobs;
