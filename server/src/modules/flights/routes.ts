import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { normalizeFlightNumber } from '../../input/identifiers.js';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { ListOf } from '../../schemas/builders.js';
import { NoContent } from '../../schemas/common.js';
import { PushTokenParams } from '../push/schemas.js';
import { assertRegistered } from '../push/tokens.js';
import { getNextOccurrence, searchFlights, selectBoardFlights } from './board.js';
import { addFollower, deleteFollower, listFollowedFlights } from './followers.js';
import { Flight, listFlights } from './gateway.js';
import { FlightQuery, FollowedFlight, FollowParams } from './schemas.js';

const CACHE_TTL_SECONDS = 30;

const flightRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database, clock } = app.dependencies;
  // The phone revalidates every time, so that its board agrees with a push that it just showed.
  await app.register(httpCachingPlugin, { maxAgeSeconds: 0 });
  const loadFlights = app.publicData.createLoader(listFlights, CACHE_TTL_SECONDS);

  app.get(
    '/flights',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listFlights',
        tags: ['flights'],
        summary: 'List arrivals or departures, optionally by flight number, city or airline',
        querystring: FlightQuery,
        response: { 200: ListOf(Flight) },
      },
    },
    async ({ query: { direction, query = '' } }) => {
      const { items: flights } = await loadFlights({});
      return { items: searchFlights(selectBoardFlights(flights, direction), query) };
    },
  );

  app.get(
    '/push/:token/flights',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'listFollowedFlights',
        tags: ['flights'],
        summary: 'List the flights that a push token follows',
        params: PushTokenParams,
        response: { 200: ListOf(FollowedFlight) },
      },
    },
    async ({ params }) => ({
      items: await listFollowedFlights(database, params.token, clock.now()),
    }),
  );

  app.put(
    '/push/:token/flights/:flightNumber',
    {
      config: {
        access: 'optional',
        errorCodes: ['not_found', 'flight_not_found', 'agency_unavailable'],
      },
      schema: {
        operationId: 'followFlight',
        tags: ['flights'],
        summary: "Follow a flight's next occurrence, until it ends",
        params: FollowParams,
        response: { 200: Flight },
      },
    },
    async ({ params: { token, flightNumber } }) => {
      const flight = getNextOccurrence((await loadFlights({})).items, flightNumber);
      await assertRegistered(database, token);
      await addFollower(database, token, flight);
      return flight;
    },
  );

  app.delete(
    '/push/:token/flights/:flightNumber',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'unfollowFlight',
        tags: ['flights'],
        summary: 'Stop following a flight',
        params: FollowParams,
        response: { 204: NoContent },
      },
    },
    async ({ params: { token, flightNumber } }, reply) => {
      await deleteFollower(database, token, normalizeFlightNumber(flightNumber));
      return reply.code(204).send(null);
    },
  );
};

export default flightRoutes;
