import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { PushTokenParams } from '../push/schemas.js';
import { assertRegistered, findPushToken } from '../push/tokens.js';
import { listAccidents } from './gateway.js';

const CACHE_TTL_SECONDS = 60;

const AccidentSubscription = Type.Object(
  { isSubscribed: Type.Boolean() },
  { title: 'AccidentSubscription' },
);

const accidentRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database } = app.dependencies;
  // The phone revalidates every time, so that its list agrees with a push that it just showed.
  await app.register(httpCachingPlugin, { maxAgeSeconds: 0 });
  const loadAccidents = app.publicData.createLoader(listAccidents, CACHE_TTL_SECONDS);

  app.get(
    '/accidents',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listAccidents',
        tags: ['roads'],
        summary: listAccidents.summary,
        response: { 200: listAccidents.response },
      },
    },
    () => loadAccidents({}),
  );

  app.get(
    '/push/:token/accidents',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'getAccidentSubscription',
        tags: ['roads'],
        summary: 'Get whether a push token receives accident alerts',
        params: PushTokenParams,
        response: { 200: AccidentSubscription },
      },
    },
    async ({ params }) => ({
      isSubscribed: (await findPushToken(database, params.token))?.hasAccidentAlerts ?? false,
    }),
  );

  app.put(
    '/push/:token/accidents',
    {
      config: { access: 'optional', errorCodes: ['not_found'] },
      schema: {
        operationId: 'updateAccidentSubscription',
        tags: ['roads'],
        summary: "Turn a push token's accident alerts on or off",
        params: PushTokenParams,
        body: AccidentSubscription,
        response: { 200: AccidentSubscription },
      },
    },
    async ({ params: { token }, body }) => {
      await assertRegistered(database, token);
      await database
        .updateTable('pushTokens')
        .set({ hasAccidentAlerts: body.isSubscribed })
        .where('token', '=', token)
        .execute();
      return body;
    },
  );
};

export default accidentRoutes;
