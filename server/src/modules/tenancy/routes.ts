import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession, getSubjectId } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { TenancyContract } from './schemas.js';
import { listTenancyContracts } from './service.js';

const tenancyRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/tenancy-contracts',
    {
      config: { access: 'identity', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listTenancyContracts',
        tags: ['tenancy'],
        summary: "List the user's tenancy contracts, expired ones last",
        response: { 200: ListOf(TenancyContract) },
      },
    },
    async (request) => {
      const { userId } = getSession(request);
      return { items: await listTenancyContracts(app.dependencies, userId, getSubjectId(request)) };
    },
  );
};

export default tenancyRoutes;
