import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { searchTradeActivities } from './gateway.js';

const CACHE_TTL_SECONDS = 3600;

const tradeActivityRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadActivities = app.publicData.createLoader(searchTradeActivities, CACHE_TTL_SECONDS);

  app.get(
    '/trade-activities',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'searchTradeActivities',
        tags: ['trade-activities'],
        summary: 'Find up to 50 trade activities by name or code, in either language',
        querystring: searchTradeActivities.request,
        response: { 200: searchTradeActivities.response },
      },
    },
    (request) => loadActivities({ query: request.query.query }),
  );
};

export default tradeActivityRoutes;
