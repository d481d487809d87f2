import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { matchesSearchQuery } from '../../input/search-text.js';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { ListOf, Nullable } from '../../schemas/builders.js';
import { Coordinates } from '../../schemas/coordinates.js';
import { SearchText } from '../../schemas/text.js';
import { listStreets, Street } from './gateway.js';
import { findNearestStreet } from './nearest-street.js';

const CACHE_TTL_SECONDS = 600;
const MAX_RESULT_COUNT = 50;

const streetRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: CACHE_TTL_SECONDS });
  const loadStreets = app.publicData.createLoader(listStreets, CACHE_TTL_SECONDS);

  app.get(
    '/streets',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'searchStreets',
        tags: ['roads'],
        summary: `List up to ${MAX_RESULT_COUNT} streets with their speed limits, by name or area`,
        querystring: Type.Object({ query: Type.Optional(SearchText) }),
        response: { 200: ListOf(Street) },
      },
    },
    async ({ query: { query = '' } }) => {
      const { items: streets } = await loadStreets({});
      const matches = streets.filter(({ name, area }) => matchesSearchQuery(query, [name, area]));
      return { items: matches.slice(0, MAX_RESULT_COUNT) };
    },
  );

  app.get(
    '/streets/nearest',
    {
      // With `public` access the response would be cacheable, and its URL holds a position.
      config: { access: 'optional', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'getNearestStreet',
        tags: ['roads'],
        summary: 'Get the street at a position, or null when none is close',
        querystring: Type.Object(Coordinates.properties),
        response: { 200: Type.Object({ street: Nullable(Street) }) },
      },
    },
    async ({ query }) => ({ street: findNearestStreet((await loadStreets({})).items, query) }),
  );
};

export default streetRoutes;
