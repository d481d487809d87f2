import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { getUser, updateUser } from './repository.js';
import { User, UserUpdate } from './schemas.js';

const profileRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database } = app.dependencies;

  app.get(
    '/me',
    {
      schema: {
        operationId: 'getUser',
        tags: ['profile'],
        summary: 'Get the signed-in user',
        response: { 200: User },
      },
    },
    (request) => getUser(database, getSession(request).userId),
  );

  app.patch(
    '/me',
    {
      schema: {
        operationId: 'updateUser',
        tags: ['profile'],
        summary: 'Change the name or language of the signed-in user',
        body: UserUpdate,
        response: { 200: User },
      },
    },
    async (request) => {
      const { userId } = getSession(request);
      await updateUser(database, userId, request.body);
      return getUser(database, userId);
    },
  );
};

export default profileRoutes;
