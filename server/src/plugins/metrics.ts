import Fastify, { type FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Dependencies } from '../dependencies.js';
import { GATEWAY_TARGETS } from '../schemas/agencies.js';
import { SECOND_MS } from '../utils/time.js';

function measureRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'liwan_http_request_duration_seconds',
    help: 'Time from the arrival of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

function measureGatewayErrors(app: FastifyInstance, registry: Registry): void {
  const errors = new Counter({
    name: 'liwan_gateway_errors_total',
    help: 'Gateway calls without a valid response, including those that were refused unsent',
    labelNames: ['agency'],
    registers: [registry],
  });
  // rate() misses the first errors of a series that does not start at 0.
  for (const agency of GATEWAY_TARGETS) {
    errors.inc({ agency }, 0);
  }
  app.dependencies.agencyGateway.onFailure((agency) => errors.inc({ agency }));
}

async function getOldestPendingPaymentAgeMs({ database, clock }: Dependencies): Promise<number> {
  const payment = await database
    .selectFrom('payments')
    .select('createdAt')
    .where('status', '=', 'pending')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return payment ? clock.now().getTime() - payment.createdAt.getTime() : 0;
}

function measurePendingPayments(app: FastifyInstance, registry: Registry): void {
  new Gauge({
    name: 'liwan_oldest_pending_payment_age_seconds',
    help: 'Age of the oldest pending payment: 0 without one, NaN when MySQL is unreachable',
    registers: [registry],
    async collect(): Promise<void> {
      this.set((await getOldestPendingPaymentAgeMs(app.dependencies).catch(() => NaN)) / SECOND_MS);
    },
  });
}

function measureJobLag(app: FastifyInstance, registry: Registry): void {
  new Gauge({
    name: 'liwan_job_lag_seconds',
    help: 'Time since a job became due without having completed',
    // Prometheus reserves the label `job` for the scrape target.
    labelNames: ['job_name'],
    registers: [registry],
    collect(): void {
      for (const { name, lagMs } of app.jobs.listLags()) {
        this.labels(name).set(lagMs / SECOND_MS);
      }
    },
  });
}

/** Serves GET /metrics on METRICS_PORT, which is never the public port. */
export const metricsPlugin = fastifyPlugin(async (app) => {
  const { HOST, METRICS_PORT } = app.dependencies.config;
  if (METRICS_PORT === undefined) {
    return;
  }

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(app, registry);
  measureGatewayErrors(app, registry);
  measurePendingPayments(app, registry);
  measureJobLag(app, registry);

  const metricsServer = Fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook('onClose', () => metricsServer.close());
  const metricsUrl = await metricsServer.listen({ host: HOST, port: METRICS_PORT });
  app.log.info({ metricsUrl }, 'serving metrics');
});
