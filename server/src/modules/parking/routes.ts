import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { ErrorCode } from '../../errors/error-codes.js';
import { getSession } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { Quote } from '../quotes/schemas.js';
import { ParkingPrices } from './gateway.js';
import { listActiveSessions } from './repository.js';
import { ParkingQuery, ParkingQuoteRequest, ParkingSession } from './schemas.js';
import { createParkingQuote, fetchParkingPrices } from './service.js';

const PRICING_ERROR_CODES: ErrorCode[] = [
  'plate_invalid',
  'plate_not_found',
  'zone_invalid',
  'zone_not_found',
  'parking_duration_invalid',
  'parking_free',
  'agency_unavailable',
];

const parkingRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;
  const { database, clock } = dependencies;

  app.get(
    '/parking/sessions',
    {
      schema: {
        operationId: 'listParkingSessions',
        tags: ['parking'],
        summary: "List the user's active parking sessions, soonest end first",
        response: { 200: ListOf(ParkingSession) },
      },
    },
    async (request) => ({
      items: await listActiveSessions(database, getSession(request).userId, clock.now()),
    }),
  );

  app.get(
    '/parking/prices',
    {
      config: { rateLimit: 'lookup', errorCodes: PRICING_ERROR_CODES },
      schema: {
        operationId: 'getParkingPrices',
        tags: ['parking'],
        summary: 'List the durations that a plate can buy in a zone, with price and end time',
        querystring: ParkingQuery,
        response: { 200: ParkingPrices },
      },
    },
    (request) => fetchParkingPrices(dependencies, request.query),
  );

  app.post(
    '/parking/quotes',
    {
      config: { rateLimit: 'lookup', errorCodes: PRICING_ERROR_CODES },
      schema: {
        operationId: 'createParkingQuote',
        tags: ['parking'],
        summary: 'Get a payable quote for parking',
        description: 'When the plate has an active session in the zone, the quote extends it.',
        body: ParkingQuoteRequest,
        response: { 201: Quote },
      },
    },
    async (request, reply) => {
      const quote = await createParkingQuote(
        dependencies,
        getSession(request).userId,
        request.body,
      );
      return reply.code(201).send(quote);
    },
  );
};

export default parkingRoutes;
