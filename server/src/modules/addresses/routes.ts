import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { searchAddresses } from './gateway.js';
import { findAddresses } from './service.js';

const addressRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { agencyGateway } = app.dependencies;

  app.get(
    '/addresses',
    {
      config: {
        access: 'public',
        errorCodes: ['building_code_invalid', 'building_code_not_found', 'agency_unavailable'],
      },
      schema: {
        operationId: 'searchAddresses',
        tags: ['addresses'],
        summary: 'Find addresses by building code, or by building, street or area name',
        querystring: searchAddresses.request,
        response: { 200: searchAddresses.response },
      },
    },
    async (request) => ({ items: await findAddresses(agencyGateway, request.query.query) }),
  );
};

export default addressRoutes;
