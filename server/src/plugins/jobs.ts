import { setTimeout } from 'node:timers/promises';
import { bulkhead } from 'cockatiel';
import fastifyPlugin from 'fastify-plugin';
import { POOL_SIZE } from '../database/database.js';
import { runWithNamedLock } from '../database/named-lock.js';
import type { Dependencies } from '../dependencies.js';

interface Job {
  name: string;
  /** The delay between the end of one run and the start of the next. */
  intervalMs: number;
  /** A `cluster` job runs on one replica at a time; a `replica` job runs on each. */
  scope: 'cluster' | 'replica';
  /** A job that works in batches must stop once `shutdownSignal` is aborted. */
  run(shutdownSignal: AbortSignal): Promise<void>;
}

/** A failed job runs again after at most this delay, whatever its interval. */
const MAX_RETRY_DELAY_MS = 10_000;

/** Each holds one connection for its lock. The rest of the pool serves statements. */
const MAX_CONCURRENT_CLUSTER_JOBS = POOL_SIZE / 2;

class JobScheduler {
  private readonly jobs = new Map<string, Job>();
  private readonly dueTimeMsByName = new Map<string, number>();
  private readonly clusterJobLimit = bulkhead(MAX_CONCURRENT_CLUSTER_JOBS, Infinity);
  private readonly shutdownController = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  add(job: Job): void {
    this.jobs.set(job.name, job);
  }

  /** Runs every job now, and then at its interval. */
  start(): void {
    this.loops = [...this.jobs.values()].map((job) => this.runRepeatedly(job));
  }

  /** Starts no further run, and signals the runs in progress to end. */
  stop(): void {
    this.shutdownController.abort();
  }

  async waitUntilStopped(): Promise<void> {
    await Promise.all(this.loops);
  }

  /** A run that finds its lock taken counts as completed: the lock's holder reports that lag. */
  listLags(): { name: string; lagMs: number }[] {
    const nowMs = this.dependencies.clock.now().getTime();
    return [...this.dueTimeMsByName].map(([name, dueTimeMs]) => ({
      name,
      lagMs: Math.max(0, nowMs - dueTimeMs),
    }));
  }

  async runOnce(name: string): Promise<void> {
    const job = this.jobs.get(name);
    if (!job) {
      throw new Error(`No job is named ${name}`);
    }
    const { database } = this.dependencies;
    const runJob = (): Promise<void> => job.run(this.shutdownController.signal);
    await (job.scope === 'cluster'
      ? this.clusterJobLimit.execute(() => runWithNamedLock(database, name, runJob))
      : runJob());
  }

  private async runRepeatedly(job: Job): Promise<void> {
    // One signal per job, because Node warns when a signal has more than 10 listeners.
    const signal = AbortSignal.any([this.shutdownController.signal]);
    const { clock, logger } = this.dependencies;
    this.dueTimeMsByName.set(job.name, clock.now().getTime());
    while (!signal.aborted) {
      let delayMs = job.intervalMs;
      try {
        await this.runOnce(job.name);
        this.dueTimeMsByName.set(job.name, clock.now().getTime() + job.intervalMs);
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'job failed');
        delayMs = Math.min(delayMs, MAX_RETRY_DELAY_MS);
      }
      // The timer rejects only on shutdown, which ends the loop.
      await setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    jobs: JobScheduler;
  }
}

export const jobsPlugin = fastifyPlugin(async (app) => {
  app.decorate('jobs', new JobScheduler(app.dependencies));
  // Jobs end while the requests drain, so the two durations do not add up.
  app.addHook('preClose', async () => app.jobs.stop());
  app.addHook('onClose', () => app.jobs.waitUntilStopped());
});
