import { Type } from 'typebox';
import { GatewayTarget } from '../../src/schemas/agencies.js';
import { Fault } from './faults.js';
import type { SimulatorRoutes } from './start-simulator.js';

const faultRoutes: SimulatorRoutes = async (server, { simulator }) => {
  server.put(
    '/control/faults/:agency',
    { schema: { params: Type.Object({ agency: GatewayTarget }), body: Fault } },
    async ({ params, body }) => {
      simulator.faults.set(params.agency, body);
      return body;
    },
  );
};

export default faultRoutes;
