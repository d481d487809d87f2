import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { PageOf } from '../../database/pagination.js';
import { createPlaceIndexLoader } from './index-loader.js';
import { Place, PlaceQuery } from './schemas.js';

const placeRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const loadPlaceIndex = createPlaceIndexLoader(app.dependencies.database);

  // Responses are not cacheable, since an HTTP cache would store the coordinates in the URL.
  app.get(
    '/places',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listPlaces',
        tags: ['places'],
        summary: 'List the places of one type',
        description:
          'With `lat` and `lng`, returns the nearest 50, nearest first. Without them, returns a ' +
          'page sorted by the name in `language`. With `open24h=true`, returns every such place.',
        querystring: PlaceQuery,
        response: { 200: PageOf(Place) },
      },
    },
    async ({ query }) => (await loadPlaceIndex(query.type)).findPlaces(query),
  );
};

export default placeRoutes;
