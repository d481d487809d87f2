import type { JourneyLeg } from '../../../src/modules/journeys/schemas.js';
import type { Coordinates } from '../../../src/schemas/coordinates.js';
import { getDistanceMeters } from '../../../src/utils/distance.js';

type Mode = JourneyLeg['mode'];

/** A leg that has no departure time yet. */
export type Segment = Omit<JourneyLeg, 'departsAt'>;

export const WAIT_MINUTES: Record<Mode, number> = { walk: 0, metro: 3, taxi: 5 };
const METERS_PER_MINUTE: Record<Mode, number> = { walk: 80, metro: 700, taxi: 650 };

/** The ratio of a street route's length to the straight line. */
const STREET_DETOUR_FACTOR = 1.3;

export function createSegment(mode: Mode, distanceMeters: number): Segment {
  return {
    mode,
    distanceMeters: Math.round(distanceMeters),
    durationMinutes: Math.ceil(distanceMeters / METERS_PER_MINUTE[mode]),
    metroRide: null,
  };
}

export function getStreetDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistanceMeters(from, to) * STREET_DETOUR_FACTOR;
}

export function getTotalMinutes(segments: Segment[]): number {
  return segments.reduce(
    (total, { mode, durationMinutes }) => total + WAIT_MINUTES[mode] + durationMinutes,
    0,
  );
}
