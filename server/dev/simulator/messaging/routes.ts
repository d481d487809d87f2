import { randomUUID } from 'node:crypto';
import { Type } from 'typebox';
import { sendSms } from '../../../src/messaging/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';

const messagingRoutes: SimulatorRoutes = async (server, { simulator }) => {
  simulator.implementOperation(sendSms, (message) => {
    simulator.recordMessage({ channel: 'sms', ...message });
    return { messageId: randomUUID() };
  });

  server.get(
    '/control/messages',
    { schema: { querystring: Type.Object({ recipient: Type.Optional(Type.String()) }) } },
    async ({ query: { recipient } }) => ({
      items: simulator.messages.filter((message) => !recipient || message.recipient === recipient),
    }),
  );
};

export default messagingRoutes;
