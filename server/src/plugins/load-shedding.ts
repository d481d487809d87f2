import underPressure from '@fastify/under-pressure';
import fastifyPlugin from 'fastify-plugin';
import { createServiceUnavailableError } from '../errors/unavailable.js';
import { RequestBudget } from '../utils/request-budget.js';

const DRAIN_CHECK_INTERVAL_MS = 20;

// The errors are shared, so that a refusal does not spend time on a stack trace.
const overloadError = createServiceUnavailableError('The replica is overloaded');
const shutdownError = createServiceUnavailableError('The replica is shutting down');

/** Refuses new requests during overload and shutdown, so that admitted requests can finish. */
export const loadSheddingPlugin = fastifyPlugin(async (app) => {
  const { MAX_CONCURRENT_REQUESTS, MAX_EVENT_LOOP_DELAY_MS } = app.dependencies.config;
  const totalBudget = new RequestBudget(MAX_CONCURRENT_REQUESTS);
  const budgetByRoute = new Map<string | undefined, RequestBudget>();
  let drainTimer: NodeJS.Timeout | undefined;

  // A route whose agency hangs leaves half of the capacity to the other routes.
  app.addHook('onRoute', ({ url }) => {
    budgetByRoute.set(url, new RequestBudget(MAX_CONCURRENT_REQUESTS / 2));
  });

  app.addHook('onRequest', (request, reply, done) => {
    if (drainTimer) {
      return done(shutdownError);
    }
    const fitsRoute = budgetByRoute.get(request.routeOptions.url)?.tryReserve(reply.raw) ?? true;
    done(fitsRoute && totalBudget.tryReserve(reply.raw) ? undefined : overloadError);
  });

  if (MAX_EVENT_LOOP_DELAY_MS) {
    await app.register(underPressure, {
      maxEventLoopDelay: MAX_EVENT_LOOP_DELAY_MS,
      pressureHandler: () => Promise.reject(overloadError),
    });
  }

  // server.close() waits for connections that were never used or that become idle after the call.
  app.addHook('preClose', async () => {
    drainTimer = setInterval(() => {
      if (totalBudget.isUnused()) {
        app.server.closeAllConnections();
      }
    }, DRAIN_CHECK_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(drainTimer));
});
