import { Type } from 'typebox';
import { listGatewayEvents } from '../../src/modules/gateway-events/gateway.js';
import type { SimulatorRoutes } from './start-simulator.js';

const NewEvent = Type.Object({ type: Type.String(), payload: Type.Unknown() });

const eventRoutes: SimulatorRoutes = async (server, { simulator }) => {
  simulator.implementOperation(listGatewayEvents, ({ cursor }) => ({
    items: simulator.events.listEventsAfter(cursor),
  }));

  server.post('/control/events', { schema: { body: NewEvent } }, async ({ body }) =>
    simulator.events.publishUnchecked(body.type, body.payload),
  );
};

export default eventRoutes;
