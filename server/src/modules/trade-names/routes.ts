import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { PageOf, PageQuery } from '../../database/pagination.js';
import { getSession } from '../../plugins/authentication.js';
import { TradeNameCheck, TradeNameRequest, TradeNameReservation } from './schemas.js';
import { checkTradeName, listReservations } from './service.js';

const tradeNameRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;

  app.post(
    '/trade-names/checks',
    {
      config: {
        rateLimit: 'lookup',
        errorCodes: [
          'arabic_name_invalid',
          'english_name_invalid',
          'trade_activity_not_found',
          'agency_unavailable',
        ],
      },
      schema: {
        operationId: 'checkTradeName',
        tags: ['trade-names'],
        summary: 'Check a trade name at no charge, and get a payable quote if it is acceptable',
        body: TradeNameRequest,
        response: { 200: TradeNameCheck },
      },
    },
    (request) => checkTradeName(dependencies, getSession(request).userId, request.body),
  );

  app.get(
    '/trade-names',
    {
      schema: {
        operationId: 'listTradeNameReservations',
        tags: ['trade-names'],
        summary: "List the user's paid reservations, newest first",
        querystring: PageQuery,
        response: { 200: PageOf(TradeNameReservation) },
      },
    },
    (request) => listReservations(dependencies.database, getSession(request).userId, request.query),
  );
};

export default tradeNameRoutes;
