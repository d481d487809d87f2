import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ApiError } from '../../errors/api-error.js';
import { getSession } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { Uuid } from '../../schemas/common.js';
import { listLinkedAccounts } from '../linked-accounts/repository.js';
import { MeterReading, searchMeterReadings, UTILITY_PROVIDERS } from './gateway.js';

const Consumption = Type.Object(
  { accountId: Uuid, ...MeterReading.properties },
  { title: 'Consumption' },
);

const consumptionRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database, agencyGateway } = app.dependencies;

  app.get(
    '/consumption',
    {
      config: { errorCodes: ['not_found', 'agency_unavailable'] },
      schema: {
        operationId: 'listConsumption',
        tags: ['consumption'],
        summary: "List a linked utility account's monthly consumption, oldest first",
        description: 'It covers the last 12 whole months. A month with no reading is absent.',
        querystring: Type.Object({ accountId: Uuid }),
        response: { 200: ListOf(Consumption) },
      },
    },
    async (request) => {
      const { accountId } = request.query;
      const accounts = await listLinkedAccounts(database, getSession(request).userId);
      const account = accounts.find(({ id }) => id === accountId);
      const provider = UTILITY_PROVIDERS.find((candidate) => candidate === account?.provider);
      if (!account || !provider) {
        throw new ApiError('not_found', `The user has no linked utility account ${accountId}`);
      }
      const { accountNumber } = account;
      const { items } = await agencyGateway.call(searchMeterReadings, { provider, accountNumber });
      return { items: items.map((reading) => ({ accountId, ...reading })) };
    },
  );
};

export default consumptionRoutes;
