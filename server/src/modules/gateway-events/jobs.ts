import { handleAll, retry } from 'cockatiel';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import { isConnectionError } from '../../database/errors.js';
import { runTransaction } from '../../database/transaction.js';
import { catchUnavailable } from '../../gateway/agency-gateway.js';
import { advanceCursor, getLastCursor } from './cursor.js';
import { listGatewayEvents, type GatewayEvent } from './gateway.js';

// A valid event can fail once, such as when a recipient deletes their account at that moment.
const eventRetryPolicy = retry(handleAll, { maxAttempts: 2 });

async function processEvent(
  { dependencies, gatewayEvents }: FastifyInstance,
  event: GatewayEvent,
  previousCursor: string,
): Promise<void> {
  const { database, clock, logger, pushSender } = dependencies;
  const { type, cursor } = event;
  try {
    await eventRetryPolicy.execute(() =>
      runTransaction(database, async (transaction) => {
        if (await advanceCursor(transaction, previousCursor, cursor)) {
          await gatewayEvents.dispatchEvent({ transaction, now: clock.now(), pushSender }, event);
        }
      }),
    );
  } catch (error) {
    if (isConnectionError(error)) {
      throw error;
    }
    logger.error({ err: error, type, cursor }, 'gateway event skipped');
    await advanceCursor(database, previousCursor, cursor);
  }
}

async function pollGatewayEvents(app: FastifyInstance, shutdownSignal: AbortSignal): Promise<void> {
  const { database, agencyGateway } = app.dependencies;
  let cursor = await getLastCursor(database);
  while (!shutdownSignal.aborted) {
    const request = { cursor: cursor || undefined };
    const page = await catchUnavailable(agencyGateway.call(listGatewayEvents, request));
    if (!page || page.items.length === 0) {
      return;
    }
    for (const event of page.items) {
      await processEvent(app, event, cursor);
      cursor = event.cursor;
    }
  }
}

const gatewayEventJobs: FastifyPluginAsync = async (app) => {
  app.jobs.add({
    name: 'poll-gateway-events',
    scope: 'cluster',
    intervalMs: app.dependencies.config.JOB_INTERVAL_MS,
    run: (shutdownSignal) => pollGatewayEvents(app, shutdownSignal),
  });
};

export default gatewayEventJobs;
