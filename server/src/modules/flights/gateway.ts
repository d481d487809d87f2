import { Type, type Static } from 'typebox';
import { defineGatewayEvent } from '../../gateway/event.js';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable, StringEnum } from '../../schemas/builders.js';
import { Instant, LocalizedText } from '../../schemas/common.js';
import { StoredText } from '../../schemas/text.js';

export const FlightDirection = StringEnum(['arrival', 'departure'], { title: 'FlightDirection' });

export const Flight = Type.Object(
  {
    number: Type.String({ maxLength: 8, description: 'Without spaces or leading zeros: EK1.' }),
    direction: FlightDirection,
    airline: LocalizedText,
    city: StoredText,
    airportCode: Type.String(),
    terminal: Type.String(),
    scheduled: Instant,
    estimated: Nullable(Instant),
    status: StringEnum(['scheduled', 'delayed', 'boarding', 'departed', 'landed', 'cancelled']),
  },
  { title: 'Flight', description: 'One occurrence, identified by number and scheduled.' },
);
export type Flight = Static<typeof Flight>;

export const listFlights = defineGatewayOperation({
  method: 'GET',
  path: '/flights',
  summary: 'List the flights of the last 2 and the next 48 hours, by scheduled time',
  agency: 'airports',
  request: Type.Object({}),
  response: ListOf(Flight),
});

export const flightStatusChanged = defineGatewayEvent({
  type: 'flight_status_changed',
  summary: "A flight's status or estimated time changed",
  payload: Flight,
});
