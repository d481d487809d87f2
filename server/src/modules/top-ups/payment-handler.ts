import type { FastifyPluginAsync } from 'fastify';
import { ApiError } from '../../errors/api-error.js';
import { TOP_UP_PROVIDERS } from '../../schemas/agencies.js';
import { listLinkedAccounts } from '../linked-accounts/repository.js';
import { validateChosenAmount } from '../payments/amount-rules.js';
import type { TopUpAccount } from './schemas.js';
import { fetchTopUpAccounts } from './service.js';

const topUpPaymentHandler: FastifyPluginAsync = async (app) => {
  const { agencyGateway } = app.dependencies;

  app.paymentHandlers.add<TopUpAccount>('topup', {
    async loadRecords({ database, userId }, refIds) {
      const linkedAccounts = await listLinkedAccounts(database, userId);
      const accounts = linkedAccounts.filter((account) => refIds.includes(account.id));
      const accountsByProvider = await Promise.all(
        TOP_UP_PROVIDERS.map((provider) => fetchTopUpAccounts(agencyGateway, provider, accounts)),
      );
      return accountsByProvider.flat();
    },

    validateItem(item, { provider, accountNumber, balanceFils, amountOptions }) {
      if (!amountOptions) {
        throw new ApiError('balance_cap_reached', `balanceFils ${balanceFils} allows no top-up`);
      }
      validateChosenAmount(item.amountFils, amountOptions);
      return {
        agency: provider,
        agencyReference: accountNumber,
        debtReference: null,
        subject: accountNumber,
        isPartial: false,
      };
    },
  });
};

export default topUpPaymentHandler;
