import type { FastifyPluginAsync } from 'fastify';
import { validateChosenAmount } from '../payments/amount-rules.js';
import { FOUNDATION_IDS, getFoundation, type Foundation } from './gateway.js';

const donationPaymentHandler: FastifyPluginAsync = async (app) => {
  const { agencyGateway } = app.dependencies;

  app.paymentHandlers.add<Foundation>('donation', {
    loadRecords(_scope, refIds) {
      const foundationIds = FOUNDATION_IDS.filter((id) => refIds.includes(id));
      return Promise.all(foundationIds.map((id) => agencyGateway.call(getFoundation, { id })));
    },

    validateItem(item, foundation) {
      validateChosenAmount(item.amountFils, foundation.amountOptions);
      return {
        agency: foundation.id,
        agencyReference: foundation.id,
        debtReference: null,
        subject: null,
        isPartial: false,
      };
    },
  });
};

export default donationPaymentHandler;
