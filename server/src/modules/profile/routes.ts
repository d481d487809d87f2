import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { NoContent } from '../../schemas/common.js';
import { deleteAccount } from './delete-account.js';
import { exportPersonalData } from './export-personal-data.js';
import { getUser, updateUser } from './repository.js';
import { DataExport, User, UserUpdate } from './schemas.js';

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

  app.delete(
    '/me',
    {
      schema: {
        operationId: 'deleteUser',
        tags: ['profile'],
        summary: 'Delete the account and its personal data, keeping anonymous receipts',
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await deleteAccount(app.dependencies, getSession(request).userId);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/me/export',
    {
      config: { rateLimit: 'lookup' },
      schema: {
        operationId: 'exportPersonalData',
        tags: ['profile'],
        summary: 'Get every record that is stored about the signed-in user',
        response: { 200: DataExport },
      },
    },
    (request) => exportPersonalData(app.dependencies, getSession(request).userId),
  );
};

export default profileRoutes;
