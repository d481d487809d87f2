import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { getCityDate } from '../../utils/city-date.js';
import { getForecast } from './gateway.js';

const CACHE_TTL_SECONDS = 300;

const weatherRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadForecast = app.publicData.createLoader(getForecast, CACHE_TTL_SECONDS);

  app.get(
    '/weather',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'getWeather',
        tags: ['weather'],
        summary: "Get today's forecast, by hour",
        response: { 200: getForecast.response },
      },
    },
    () => loadForecast({ date: getCityDate(app.dependencies.clock.now()) }),
  );
};

export default weatherRoutes;
