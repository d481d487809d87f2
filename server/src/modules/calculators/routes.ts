import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { listRentBands } from './gateway.js';

const CACHE_TTL_SECONDS = 3600;

const calculatorRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadRentBands = app.publicData.createLoader(listRentBands, CACHE_TTL_SECONDS);

  app.get(
    '/rent-bands',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listRentBands',
        tags: ['calculators'],
        summary: listRentBands.summary,
        response: { 200: listRentBands.response },
      },
    },
    () => loadRentBands({}),
  );
};

export default calculatorRoutes;
