import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { listJourneyLocations } from './gateway.js';

const CACHE_TTL_SECONDS = 3600;

const journeyLocationRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadLocations = app.publicData.createLoader(listJourneyLocations, CACHE_TTL_SECONDS);

  app.get(
    '/journeys/locations',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listJourneyLocations',
        tags: ['journeys'],
        summary: 'List the stations and areas at which a journey can start or end',
        response: { 200: listJourneyLocations.response },
      },
    },
    () => loadLocations({}),
  );
};

export default journeyLocationRoutes;
