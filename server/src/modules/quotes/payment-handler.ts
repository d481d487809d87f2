import type { FastifyPluginAsync } from 'fastify';
import { ApiError } from '../../errors/api-error.js';
import { validateFixedAmount } from '../payments/amount-rules.js';
import type { PaymentHandler } from '../payments/handler-registry.js';
import type { RequestedItem } from '../payments/schemas.js';
import { listUserQuotes, markQuotesPaid, type StoredQuote } from './repository.js';
import { QUOTE_KINDS } from './schemas.js';

function assertPayable(item: RequestedItem, quote: StoredQuote, now: Date): void {
  if (quote.kind !== item.kind) {
    throw new ApiError('not_found', `Quote ${quote.id} has kind ${quote.kind}, not ${item.kind}`);
  }
  if (quote.isPaid) {
    throw new ApiError('item_already_paid', `Quote ${quote.id} is paid`);
  }
  if (quote.expiresAt <= now) {
    throw new ApiError('quote_expired', `expiresAt ${quote.expiresAt.toISOString()} has passed`);
  }
  validateFixedAmount(item.amountFils, quote.amountFils);
}

const quotePaymentHandler: FastifyPluginAsync = async (app) => {
  const quoteHandler: PaymentHandler<StoredQuote> = {
    loadRecords: ({ database, userId }, refIds) => listUserQuotes(database, userId, refIds),

    validateItem(item, quote, now) {
      assertPayable(item, quote, now);
      const { agency, agencyReference, debtReference, subject } = quote;
      return { agency, agencyReference, debtReference, subject, isPartial: false };
    },

    async applyPayment(scope, items) {
      const resultByQuoteId = new Map(items.map((item) => [item.refId, item.result]));
      const quoteIds = [...resultByQuoteId.keys()];
      await markQuotesPaid(scope.database, quoteIds);
      for (const quote of await listUserQuotes(scope.database, scope.userId, quoteIds)) {
        await app.paidQuoteHandlers.applyQuote(scope, quote, resultByQuoteId.get(quote.id) ?? {});
      }
    },
  };

  for (const kind of QUOTE_KINDS) {
    app.paymentHandlers.add(kind, quoteHandler);
  }
};

export default quotePaymentHandler;
