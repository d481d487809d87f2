import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { DeadlineList } from './schemas.js';
import { convertToDeadline, hashDeadlineRows, listUserDeadlineRows } from './service.js';

const deadlineRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/deadlines',
    {
      schema: {
        operationId: 'listDeadlines',
        tags: ['deadlines'],
        summary: "List the user's deadlines, soonest first, without calling an agency",
        response: { 200: DeadlineList },
      },
    },
    async (request) => {
      const rows = await listUserDeadlineRows(app.dependencies, getSession(request).userId);
      return { items: rows.map(convertToDeadline), hash: hashDeadlineRows(rows) };
    },
  );
};

export default deadlineRoutes;
