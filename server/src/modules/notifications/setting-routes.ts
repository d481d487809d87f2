import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { getSession } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { NoContent } from '../../schemas/common.js';
import { ConfigurableKind, NotificationSetting } from './schemas.js';
import { listNotificationSettings, saveNotificationSetting } from './settings.js';

const notificationSettingRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database } = app.dependencies;

  app.get(
    '/notification-settings',
    {
      schema: {
        operationId: 'listNotificationSettings',
        tags: ['notifications'],
        summary: 'List which kinds of notification also send a push',
        response: { 200: ListOf(NotificationSetting) },
      },
    },
    async (request) => ({
      items: await listNotificationSettings(database, getSession(request).userId),
    }),
  );

  app.put(
    '/notification-settings/:kind',
    {
      schema: {
        operationId: 'updateNotificationSetting',
        tags: ['notifications'],
        summary: "Turn one kind's pushes on or off. The inbox receives it either way",
        params: Type.Object({ kind: ConfigurableKind }),
        body: Type.Object({ isPushEnabled: Type.Boolean() }),
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const setting = { ...request.params, ...request.body };
      await saveNotificationSetting(database, getSession(request).userId, setting);
      return reply.code(204).send(null);
    },
  );
};

export default notificationSettingRoutes;
