import { Type, type Static } from 'typebox';
import { defineGatewayEvent } from '../../gateway/event.js';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, Instant, LocalizedText } from '../../schemas/common.js';
import { Coordinates } from '../../schemas/coordinates.js';
import { StoredText } from '../../schemas/text.js';

export const Street = Type.Object(
  { id: AgencyReference, name: LocalizedText, area: LocalizedText, speedLimitKph: Type.Integer() },
  { title: 'Street' },
);

const MappedStreet = Type.Object(
  { ...Street.properties, path: Type.Array(Coordinates, { minItems: 2 }) },
  { title: 'MappedStreet' },
);
export type MappedStreet = Static<typeof MappedStreet>;

export const Accident = Type.Object(
  {
    id: AgencyReference,
    reportedAt: Instant,
    severity: StringEnum(['minor', 'moderate', 'major']),
    location: StoredText,
    description: StoredText,
    ...Coordinates.properties,
  },
  { title: 'Accident' },
);
export type Accident = Static<typeof Accident>;

export const listStreets = defineGatewayOperation({
  method: 'GET',
  path: '/streets',
  summary: 'List the streets with their speed limits and centre lines',
  agency: 'police',
  request: Type.Object({}),
  response: ListOf(MappedStreet),
});

export const listAccidents = defineGatewayOperation({
  method: 'GET',
  path: '/accidents',
  summary: 'List the accidents that still affect traffic, newest first',
  agency: 'police',
  request: Type.Object({}),
  response: ListOf(Accident),
});

export const accidentReported = defineGatewayEvent({
  type: 'accident_reported',
  summary: 'The police reported an accident',
  payload: Accident,
});
