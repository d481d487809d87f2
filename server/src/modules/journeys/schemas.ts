import { Type, type Static } from 'typebox';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, BalanceFils, Instant, LocalizedText } from '../../schemas/common.js';
import { Coordinates, Latitude, Longitude } from '../../schemas/coordinates.js';

export const JourneyLocation = Type.Object(
  {
    id: AgencyReference,
    kind: StringEnum(['station', 'area']),
    name: LocalizedText,
    ...Coordinates.properties,
  },
  { title: 'JourneyLocation' },
);
export type JourneyLocation = Static<typeof JourneyLocation>;

const MetroRide = Type.Object(
  {
    lineName: LocalizedText,
    lineColor: Type.String({ pattern: '^#[0-9A-Fa-f]{6}$' }),
    terminus: LocalizedText,
    fromStation: LocalizedText,
    toStation: LocalizedText,
    stopCount: Type.Integer({ minimum: 1 }),
  },
  { title: 'MetroRide' },
);

export const JourneyLeg = Type.Object(
  {
    mode: StringEnum(['walk', 'metro', 'taxi']),
    departsAt: Instant,
    durationMinutes: Type.Integer({ minimum: 1 }),
    distanceMeters: Type.Integer({ minimum: 0 }),
    metroRide: Nullable(MetroRide),
  },
  { title: 'JourneyLeg' },
);
export type JourneyLeg = Static<typeof JourneyLeg>;

export const Journey = Type.Object(
  {
    departsAt: Instant,
    arrivesAt: Instant,
    durationMinutes: Type.Integer({ minimum: 1, description: 'Includes the waits between legs' }),
    transferCount: Type.Integer({ minimum: 0 }),
    fareFils: BalanceFils,
    legs: Type.Array(JourneyLeg, { minItems: 1 }),
  },
  { title: 'Journey' },
);
export type Journey = Static<typeof Journey>;

export const JourneyPlan = Type.Object(
  { items: Type.Array(Journey), metroOpensAt: Nullable(Instant) },
  {
    title: 'JourneyPlan',
    description: 'Fastest first. `metroOpensAt` is set when the operating hours exclude the metro.',
  },
);
export type JourneyPlan = Static<typeof JourneyPlan>;

export const JourneyQuery = Type.Object({
  fromLat: Latitude,
  fromLng: Longitude,
  toLat: Latitude,
  toLng: Longitude,
  departsAt: Type.Optional(Instant),
});
export type JourneyQuery = Static<typeof JourneyQuery>;
