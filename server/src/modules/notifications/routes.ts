import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { PageOf, PageQuery } from '../../database/pagination.js';
import { getSession } from '../../plugins/authentication.js';
import { IdParams, NoContent } from '../../schemas/common.js';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './repository.js';
import { Notification } from './schemas.js';

const notificationRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database, clock } = app.dependencies;

  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        tags: ['notifications'],
        summary: "List the user's notifications, newest first",
        querystring: PageQuery,
        response: { 200: PageOf(Notification) },
      },
    },
    (request) => listNotifications(database, getSession(request).userId, request.query),
  );

  app.post(
    '/notifications/:id/read',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'markNotificationRead',
        tags: ['notifications'],
        summary: 'Mark one notification as read',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      await markNotificationRead(database, userId, request.params.id, clock.now());
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        operationId: 'markAllNotificationsRead',
        tags: ['notifications'],
        summary: "Mark all of the user's notifications as read",
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await markAllNotificationsRead(database, getSession(request).userId, clock.now());
      return reply.code(204).send(null);
    },
  );
};

export default notificationRoutes;
