import { setTimeout } from 'node:timers/promises';
import fastifyPlugin from 'fastify-plugin';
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

class JobScheduler {
  private readonly jobs = new Map<string, Job>();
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

  /** Resolves when the runs in progress have ended. */
  async stop(): Promise<void> {
    this.shutdownController.abort();
    await Promise.all(this.loops);
  }

  async runOnce(name: string): Promise<void> {
    const job = this.jobs.get(name);
    if (!job) {
      throw new Error(`No job is named ${name}`);
    }
    const runJob = (): Promise<void> => job.run(this.shutdownController.signal);
    await (job.scope === 'cluster'
      ? runWithNamedLock(this.dependencies.database, name, runJob)
      : runJob());
  }

  private async runRepeatedly(job: Job): Promise<void> {
    const signal = AbortSignal.any([this.shutdownController.signal]);
    while (!signal.aborted) {
      let delayMs = job.intervalMs;
      try {
        await this.runOnce(job.name);
      } catch (error) {
        this.dependencies.logger.error({ err: error, job: job.name }, 'job failed');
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
  app.addHook('onClose', () => app.jobs.stop());
});
