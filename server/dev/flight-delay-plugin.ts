import type { FastifyPluginAsync } from 'fastify';
import { delayFlight } from './simulator/airports/flights.js';
import type { Simulator } from './simulator/simulator.js';

/** Serves the fake PushService on the API's port, since a phone cannot reach the simulator's. */
export function createFlightDelayPlugin(simulator: Simulator): FastifyPluginAsync {
  return async (app) => {
    app.post<{ Params: { flightNumber: string } }>(
      '/dev/flights/:flightNumber/delay',
      { config: { access: 'public' }, schema: { hide: true } },
      async ({ params }) => {
        const flight = delayFlight(simulator, params.flightNumber);
        await app.jobs.runOnce('poll-gateway-events');
        return flight;
      },
    );
  };
}
