import type { FastifyPluginAsync } from 'fastify';
import { MINUTE_MS } from '../../utils/time.js';
import { iterateUnprocessedUsers } from '../deadlines/user-ranges.js';
import { isQuietTime } from './rules.js';
import { sendReminders } from './service.js';

const JOB_NAME = 'send-reminders';

const reminderJobs: FastifyPluginAsync = async ({ jobs, dependencies }) => {
  jobs.add({
    name: JOB_NAME,
    scope: 'cluster',
    intervalMs: 10 * MINUTE_MS,
    run: async (shutdownSignal) => {
      for await (const users of iterateUnprocessedUsers(dependencies, JOB_NAME)) {
        if (shutdownSignal.aborted || isQuietTime(dependencies.clock.now())) {
          return;
        }
        await sendReminders(dependencies, users);
      }
    },
  });
};

export default reminderJobs;
