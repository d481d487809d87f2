import type { Static, TObject } from 'typebox';
import type { GatewayEventType } from '../../src/gateway/event.js';
import type { TestServer } from './test-server.js';

export function runEventJob({ app }: Pick<TestServer, 'app'>) {
  return app.jobs.runOnce('poll-gateway-events');
}

/** Publishes an event on the simulator and lets the server process it. */
export async function deliverEvent<Payload extends TObject>(
  server: TestServer,
  eventType: GatewayEventType<Payload>,
  payload: NoInfer<Static<Payload>>,
) {
  server.simulator.events.publish(eventType, payload);
  await runEventJob(server);
}
