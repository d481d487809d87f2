import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { FineList, FineQuery } from './schemas.js';
import { lookUpFines } from './service.js';

const fineRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/fines',
    {
      config: {
        rateLimit: 'lookup',
        errorCodes: ['plate_invalid', 'driving_licence_invalid', 'agency_unavailable'],
      },
      schema: {
        operationId: 'listFines',
        tags: ['fines'],
        summary: 'List the fines of a plate or of a driving licence',
        description: 'Give either plate or licenceNumber. The default emirate is dubai.',
        querystring: FineQuery,
        response: { 200: FineList },
      },
    },
    (request) => lookUpFines(app.dependencies, request.query),
  );
};

export default fineRoutes;
