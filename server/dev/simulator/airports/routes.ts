import { Type } from 'typebox';
import { flightStatusChanged, listFlights } from '../../../src/modules/flights/gateway.js';
import { sendProblem } from '../../../src/plugins/errors.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { delayFlight, listFlightsAt, saveFlight } from './flights.js';

const airportRoutes: SimulatorRoutes = async (server, { simulator }) => {
  simulator.implementOperation(listFlights, () => ({
    items: listFlightsAt(simulator, simulator.clock.now()),
  }));

  simulator.events.onPublish(flightStatusChanged, (flight) => saveFlight(simulator, flight));

  server.post(
    '/control/flights/:flightNumber/delay',
    { schema: { params: Type.Object({ flightNumber: Type.String() }) }, errorHandler: sendProblem },
    async ({ params }) => delayFlight(simulator, params.flightNumber),
  );
};

export default airportRoutes;
