import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.js';
import { MINUTE_MS } from '../../utils/time.js';
import { iterateUnprocessedUsers, type UserRange } from './user-ranges.js';

interface DailyJob {
  name: string;
  processUsers: (dependencies: Dependencies, users: UserRange) => Promise<unknown>;
  /** Checked before each range of users. A later run resumes at that range. */
  isPaused?: (now: Date) => boolean;
}

/** Adds a job that processes every user once on each of the city's dates. */
export function addDailyJob(
  { jobs, dependencies }: FastifyInstance,
  { name, processUsers, isPaused }: DailyJob,
): void {
  jobs.add({
    name,
    scope: 'cluster',
    intervalMs: 10 * MINUTE_MS,
    run: async (shutdownSignal) => {
      for await (const users of iterateUnprocessedUsers(dependencies, name)) {
        if (shutdownSignal.aborted || isPaused?.(dependencies.clock.now())) {
          return;
        }
        await processUsers(dependencies, users);
      }
    },
  });
}
