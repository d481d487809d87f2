import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { DebtList } from './schemas.js';
import { listConfirmedDebts } from './service.js';

const debtRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/debts',
    {
      schema: {
        operationId: 'listDebts',
        tags: ['debts'],
        summary:
          "List the user's open bills and fines, soonest first, as their agencies confirm them",
        description: 'The items of an agency in unavailableAgencies are left out.',
        response: { 200: DebtList },
      },
    },
    (request) => listConfirmedDebts(app.dependencies, getSession(request).userId),
  );
};

export default debtRoutes;
