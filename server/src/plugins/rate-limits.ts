import fastifyPlugin from 'fastify-plugin';
import { enforceRateLimit } from '../modules/rate-limits/service.js';
import { MINUTE_MS } from '../utils/time.js';

const REQUESTS_PER_MINUTE = 60;

export const ROUTE_RATE_LIMIT_NAMES = ['lookup', 'link', 'payment', 'submission'] as const;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Routes with the same value share one counter per user, or per IP address for guests. */
    rateLimit?: (typeof ROUTE_RATE_LIMIT_NAMES)[number];
  }
}

export const rateLimitsPlugin = fastifyPlugin(async (app) => {
  app.addHook('onRoute', (route) => {
    const name = route.config?.rateLimit;
    if (!name) {
      return;
    }
    route.preHandler = [
      async (request): Promise<void> => {
        await enforceRateLimit(app.dependencies, {
          name,
          subject: request.session?.userId ?? request.ip,
          maxCount: REQUESTS_PER_MINUTE,
          windowMs: MINUTE_MS,
        });
      },
      ...[route.preHandler ?? []].flat(),
    ];
  });
});
