import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { getCityDate } from '../../utils/city-date.js';
import { getLandTotals } from './gateway.js';

const CACHE_TTL_SECONDS = 900;

const landTransactionRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadLandTotals = app.publicData.createLoader(getLandTotals, CACHE_TTL_SECONDS);

  app.get(
    '/land-transactions',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'getLandTotals',
        tags: ['land-transactions'],
        summary: 'Get the totals of the last 14 days and the last 12 whole months, oldest first',
        response: { 200: getLandTotals.response },
      },
    },
    () => loadLandTotals({ date: getCityDate(app.dependencies.clock.now()) }),
  );
};

export default landTransactionRoutes;
