import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { IdParams, NoContent } from '../../schemas/common.js';
import { createBatchLoader } from '../../utils/batch-loader.js';
import { listLinkedAccountsByUser } from './repository.js';
import { LinkedAccount, LinkedAccountRequest } from './schemas.js';
import { linkAccount, unlinkAccount } from './service.js';

const linkedAccountRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database } = app.dependencies;
  const loadAccounts = createBatchLoader((userIds: string[]) =>
    listLinkedAccountsByUser(database, userIds),
  );

  app.get(
    '/linked-accounts',
    {
      schema: {
        operationId: 'listLinkedAccounts',
        tags: ['linked-accounts'],
        summary: "List the user's linked accounts",
        response: { 200: ListOf(LinkedAccount) },
      },
    },
    async (request) => ({ items: (await loadAccounts(getSession(request).userId)) ?? [] }),
  );

  app.post(
    '/linked-accounts',
    {
      config: {
        rateLimit: 'link',
        errorCodes: [
          'account_number_invalid',
          'account_not_found',
          'account_already_linked',
          'limit_reached',
          'agency_unavailable',
        ],
      },
      schema: {
        operationId: 'linkAccount',
        tags: ['linked-accounts'],
        summary: 'Verify an account with its provider and link it',
        body: LinkedAccountRequest,
        response: { 201: LinkedAccount },
      },
    },
    async (request, reply) => {
      const account = await linkAccount(app.dependencies, getSession(request).userId, request.body);
      return reply.code(201).send(account);
    },
  );

  app.delete(
    '/linked-accounts/:id',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'unlinkAccount',
        tags: ['linked-accounts'],
        summary: 'Remove a linked account',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await unlinkAccount(database, getSession(request).userId, request.params.id);
      return reply.code(204).send(null);
    },
  );
};

export default linkedAccountRoutes;
