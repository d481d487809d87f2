import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { listPrayerTimes } from './gateway.js';

const CACHE_TTL_SECONDS = 3600;

const prayerTimeRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadPrayerTimes = app.publicData.createLoader(listPrayerTimes, CACHE_TTL_SECONDS);

  app.get(
    '/prayer-times',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listPrayerTimes',
        tags: ['prayer-times'],
        summary: listPrayerTimes.summary,
        querystring: listPrayerTimes.request,
        response: { 200: listPrayerTimes.response },
      },
    },
    (request) => loadPrayerTimes(request.query),
  );
};

export default prayerTimeRoutes;
