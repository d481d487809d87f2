import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { getShippingOptions, listShippingRates } from './gateway.js';

const CACHE_TTL_SECONDS = 600;

const shippingRateRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadOptions = app.publicData.createLoader(getShippingOptions, CACHE_TTL_SECONDS);
  const loadRates = app.publicData.createLoader(listShippingRates, CACHE_TTL_SECONDS);

  app.get(
    '/shipping-options',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'getShippingOptions',
        tags: ['shipments'],
        summary: getShippingOptions.summary,
        response: { 200: getShippingOptions.response },
      },
    },
    () => loadOptions({}),
  );

  app.get(
    '/shipping-rates',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listShippingRates',
        tags: ['shipments'],
        summary: listShippingRates.summary,
        querystring: listShippingRates.request,
        response: { 200: listShippingRates.response },
      },
    },
    (request) => loadRates(request.query),
  );
};

export default shippingRateRoutes;
