import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { ApiError } from '../../errors/api-error.js';
import { getSession } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { IdParams, NoContent } from '../../schemas/common.js';
import { DeviceSession } from './schemas.js';
import { deleteOtherSessions, deleteSession, listSessions } from './sessions.js';

const sessionRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;

  app.get(
    '/me/sessions',
    {
      schema: {
        operationId: 'listSessions',
        tags: ['auth'],
        summary: 'List the devices on which the user is signed in',
        response: { 200: ListOf(DeviceSession) },
      },
    },
    async (request) => ({ items: await listSessions(dependencies, getSession(request)) }),
  );

  app.delete(
    '/me/sessions',
    {
      schema: {
        operationId: 'deleteOtherSessions',
        tags: ['auth'],
        summary: 'End every session of the user except the current one',
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await deleteOtherSessions(dependencies, getSession(request));
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/me/sessions/:id',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'deleteSession',
        tags: ['auth'],
        summary: 'End one session of the user',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { userId } = getSession(request);
      if (!(await deleteSession(dependencies, { id, userId }))) {
        throw new ApiError('not_found', `The user has no session ${id}`);
      }
      return reply.code(204).send(null);
    },
  );
};

export default sessionRoutes;
