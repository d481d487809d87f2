import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { BillList } from './schemas.js';
import { listBills } from './service.js';

const billRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/bills',
    {
      schema: {
        operationId: 'listBills',
        tags: ['bills'],
        summary: 'List the current bills of every linked account',
        description: 'An agency in unavailableAgencies contributes its stored bills.',
        response: { 200: BillList },
      },
    },
    (request) => listBills(app.dependencies, getSession(request).userId),
  );
};

export default billRoutes;
