import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getFoundation } from './gateway.js';

const donationRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/foundations/:id',
    {
      config: { errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'getFoundation',
        tags: ['donations'],
        summary: getFoundation.summary,
        params: getFoundation.request,
        response: { 200: getFoundation.response },
      },
    },
    (request) => app.dependencies.agencyGateway.call(getFoundation, request.params),
  );
};

export default donationRoutes;
