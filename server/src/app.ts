import Fastify, { LogController, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import type { Dependencies } from './dependencies.js';
import { authenticationPlugin } from './plugins/authentication.js';
import { errorsPlugin, sendProblem } from './plugins/errors.js';
import { gatewayEventsPlugin } from './plugins/gateway-events.js';
import { jobsPlugin } from './plugins/jobs.js';
import { loadSheddingPlugin } from './plugins/load-shedding.js';
import { metricsPlugin } from './plugins/metrics.js';
import { modulesPlugin } from './plugins/modules.js';
import { openApiPlugin } from './plugins/openapi.js';
import { paymentHandlersPlugin } from './plugins/payment-handlers.js';
import { publicDataPlugin } from './plugins/public-data.js';
import { rateLimitsPlugin } from './plugins/rate-limits.js';
import { requestLoggingPlugin } from './plugins/request-logging.js';
import { securityHeadersPlugin } from './plugins/security-headers.js';
import { validationPlugin } from './plugins/validation.js';

const JSON_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;

/** The hooks of `entryPlugins` run before all others, so they also apply to rejected requests. */
export function buildApp(
  dependencies: Dependencies,
  entryPlugins: FastifyPluginAsync[] = [],
): FastifyInstance {
  const app = Fastify({
    loggerInstance: dependencies.logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // loadSheddingPlugin sends that 503 as problem details.
    return503OnClosing: false,
    trustProxy: dependencies.config.TRUSTED_PROXIES ?? false,
    frameworkErrors: sendProblem,
  });
  app.decorate('dependencies', dependencies);

  for (const plugin of entryPlugins) {
    app.register(plugin);
  }
  app.register(requestLoggingPlugin);
  app.register(securityHeadersPlugin);
  app.register(validationPlugin);
  app.register(errorsPlugin);
  app.register(metricsPlugin);
  app.register(loadSheddingPlugin);
  app.register(authenticationPlugin);
  app.register(rateLimitsPlugin);
  app.register(openApiPlugin);
  app.register(jobsPlugin);
  app.register(publicDataPlugin);
  app.register(paymentHandlersPlugin);
  app.register(gatewayEventsPlugin);

  app.register(modulesPlugin);
  return app;
}
