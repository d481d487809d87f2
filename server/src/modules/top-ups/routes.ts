import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { getSession } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { listLinkedAccounts } from '../linked-accounts/repository.js';
import { TopUpProvider } from './gateway.js';
import { TopUpAccount } from './schemas.js';
import { fetchTopUpAccounts } from './service.js';

const topUpRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database, agencyGateway } = app.dependencies;

  app.get(
    '/top-ups/:provider',
    {
      config: { errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listTopUpAccounts',
        tags: ['top-ups'],
        summary: "List the user's linked accounts of a provider, with balances and top-up limits",
        params: Type.Object({ provider: TopUpProvider }),
        response: { 200: ListOf(TopUpAccount) },
      },
    },
    async (request) => {
      const accounts = await listLinkedAccounts(database, getSession(request).userId);
      return { items: await fetchTopUpAccounts(agencyGateway, request.params.provider, accounts) };
    },
  );
};

export default topUpRoutes;
