import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { PageOf, PageQuery } from '../../database/pagination.js';
import { getSession } from '../../plugins/authentication.js';
import { IdParams } from '../../schemas/common.js';
import { createPayment } from './create-payment.js';
import { normalizePaymentRequest } from './normalize-request.js';
import { getUserPayment, listUserPayments } from './repository.js';
import { Payment, PaymentRequest } from './schemas.js';

const paymentRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database } = app.dependencies;

  app.post(
    '/payments',
    {
      config: {
        rateLimit: 'payment',
        errorCodes: [
          'not_found',
          'card_number_invalid',
          'amount_below_minimum',
          'amount_above_maximum',
          'amount_step_invalid',
          'balance_cap_reached',
          'partial_not_allowed',
          'amount_changed',
          'item_already_paid',
          'payment_id_conflict',
          'payment_in_progress',
          'quote_expired',
          'agency_unavailable',
        ],
      },
      schema: {
        operationId: 'createPayment',
        tags: ['payments'],
        summary: 'Pay one or more items by card',
        description:
          'The id is the idempotency key: a repeat returns the stored payment. ' +
          'Poll GET /payments/{id} while the status is pending.',
        body: PaymentRequest,
        response: { 200: Payment },
      },
    },
    async (request) => {
      const paymentRequest = normalizePaymentRequest(getSession(request).userId, request.body);
      return createPayment(app.dependencies, app.paymentHandlers, paymentRequest);
    },
  );

  app.get(
    '/payments',
    {
      schema: {
        operationId: 'listPayments',
        tags: ['payments'],
        summary: "List the user's payments, newest first",
        querystring: PageQuery,
        response: { 200: PageOf(Payment) },
      },
    },
    (request) => listUserPayments(database, getSession(request).userId, request.query),
  );

  app.get(
    '/payments/:id',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'getPayment',
        tags: ['payments'],
        summary: 'Get a payment and its receipt',
        params: IdParams,
        response: { 200: Payment },
      },
    },
    (request) =>
      getUserPayment(database, getSession(request).userId, request.params.id.toLowerCase()),
  );
};

export default paymentRoutes;
