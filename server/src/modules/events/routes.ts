import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { listCityEvents } from './gateway.js';

const CACHE_TTL_SECONDS = 900;

const cityEventRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadCityEvents = app.publicData.createLoader(listCityEvents, CACHE_TTL_SECONDS);

  app.get(
    '/events',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listCityEvents',
        tags: ['events'],
        summary: listCityEvents.summary,
        querystring: listCityEvents.request,
        response: { 200: listCityEvents.response },
      },
    },
    (request) => loadCityEvents(request.query),
  );
};

export default cityEventRoutes;
