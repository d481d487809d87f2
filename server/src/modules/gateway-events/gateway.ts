import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf } from '../../schemas/builders.js';

// Payloads are validated one by one, so that an invalid event does not fail its whole page.
const GatewayEvent = Type.Object(
  {
    cursor: Type.String({ minLength: 1, maxLength: 200 }),
    type: Type.String(),
    payload: Type.Optional(
      Type.Unknown({ description: 'x-event-types gives the schema for each type.' }),
    ),
  },
  { title: 'GatewayEvent' },
);
export type GatewayEvent = Static<typeof GatewayEvent>;

export const listGatewayEvents = defineGatewayOperation({
  method: 'GET',
  path: '/events',
  summary: 'List a page of the status changes after a cursor, oldest first',
  agency: 'events',
  request: Type.Object({ cursor: Type.Optional(Type.String()) }),
  response: ListOf(GatewayEvent),
});
