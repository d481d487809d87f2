import { Type, type Static } from 'typebox';
import { Instant, TypedIdentifier } from '../../schemas/common.js';
import { SearchText } from '../../schemas/text.js';
import { PushTokenParams } from '../push/schemas.js';
import { FlightDirection } from './gateway.js';

export const FlightQuery = Type.Object({
  direction: FlightDirection,
  query: Type.Optional(SearchText),
});

export const FollowParams = Type.Object({
  ...PushTokenParams.properties,
  flightNumber: TypedIdentifier,
});

export const FollowedFlight = Type.Object(
  { number: Type.String(), scheduled: Instant },
  { title: 'FollowedFlight' },
);
export type FollowedFlight = Static<typeof FollowedFlight>;
