import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import pMap from 'p-map';
import { catchUnavailable } from '../../gateway/agency-gateway.js';
import { addMilliseconds } from '../../utils/time.js';
import { recordChargeResult } from './record-result.js';

const BATCH_SIZE = 200;
const CONCURRENCY = 8;

/** Ends the payments whose charge call has had its full timeout and left them pending. */
async function reconcilePendingPayments(
  { dependencies, paymentHandlers }: FastifyInstance,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { database, paymentGateway, config, clock } = dependencies;
  const payments = await database
    .selectFrom('payments')
    .select('id')
    .where('status', '=', 'pending')
    .where('createdAt', '<', addMilliseconds(clock.now(), -config.GATEWAY_TIMEOUT_MS))
    .orderBy('createdAt')
    .limit(BATCH_SIZE)
    .execute();

  async function reconcilePayment({ id }: { id: string }): Promise<void> {
    if (shutdownSignal.aborted) {
      return;
    }
    const result = await catchUnavailable(paymentGateway.cancelPayment(id));
    if (result) {
      await recordChargeResult(dependencies, paymentHandlers, {
        paymentId: id,
        result,
        shouldPush: true,
      });
    }
  }
  await pMap(payments, reconcilePayment, { concurrency: CONCURRENCY, stopOnError: false });
}

const paymentJobs: FastifyPluginAsync = async (app) => {
  app.jobs.add({
    name: 'reconcile-payments',
    scope: 'cluster',
    intervalMs: app.dependencies.config.JOB_INTERVAL_MS,
    run: (shutdownSignal) => reconcilePendingPayments(app, shutdownSignal),
  });
};

export default paymentJobs;
