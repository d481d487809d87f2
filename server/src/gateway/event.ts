import type { Static, TObject } from 'typebox';
import { createAjv } from '../schemas/ajv.js';

/**
 * One type of status change that the gateway publishes. The same definition validates payloads at
 * run time, types the simulator and generates gateway-openapi.json.
 */
export interface GatewayEventType<Payload extends TObject = TObject> {
  type: string;
  summary: string;
  payload: Payload;
}

export function defineGatewayEvent<Payload extends TObject>(
  eventType: GatewayEventType<Payload>,
): GatewayEventType<Payload> {
  return eventType;
}

// Unknown properties are removed, so the gateway can add some.
const payloadAjv = createAjv({ removeAdditional: 'all' });

export function parseEventPayload<Payload extends TObject>(
  eventType: GatewayEventType<Payload>,
  payload: unknown,
): { payload: Static<Payload> } | { errorText: string } {
  return payloadAjv.validate(eventType.payload, payload)
    ? { payload: payload as Static<Payload> }
    : { errorText: payloadAjv.errorsText(payloadAjv.errors, { dataVar: 'payload' }) };
}
