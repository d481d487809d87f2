import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ListOf } from '../../schemas/builders.js';
import { Language, NoContent } from '../../schemas/common.js';
import { deleteQueuedMessages, listQueuedMessages } from './queue.js';
import { PollRequest, PushMessage, PushTokenParams } from './schemas.js';
import { registerPushToken } from './tokens.js';

const pushRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database, clock } = app.dependencies;

  app.put(
    '/push/:token',
    {
      config: { access: 'optional', errorCodes: ['rate_limited'] },
      schema: {
        operationId: 'registerPushToken',
        tags: ['push'],
        summary: "Register an installation's push token, tied to the request's session if any",
        params: PushTokenParams,
        body: Type.Object({ language: Language }),
        response: { 204: NoContent },
      },
    },
    async ({ params, body, session, ip }, reply) => {
      const registration = { ...params, ...body, sessionId: session?.id ?? null, ipAddress: ip };
      await registerPushToken(app.dependencies, registration);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/push/:token/poll',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'pollPushMessages',
        tags: ['push'],
        summary: 'Acknowledge received messages and list those still queued, oldest first',
        description: 'A personal message is listed only for the session that it was sent to.',
        params: PushTokenParams,
        body: PollRequest,
        response: { 200: ListOf(PushMessage) },
      },
    },
    async ({ params: { token }, body, session }) => {
      await deleteQueuedMessages(database, token, body.acknowledgedIds);
      const sessionId = session?.id ?? null;
      return { items: await listQueuedMessages(database, { token, sessionId }, clock.now()) };
    },
  );
};

export default pushRoutes;
