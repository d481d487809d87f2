import type { Coordinates } from '../../schemas/coordinates.js';
import { getDistanceMeters } from '../../utils/distance.js';
import type { MappedStreet } from './gateway.js';

/** Beyond this, the nearest street's limit would mislead. */
const MAX_DISTANCE_METERS = 300;

/** Treats the triangle as flat, which is accurate within a city. */
function getDistanceToSegment(point: Coordinates, start: Coordinates, end: Coordinates): number {
  const startDistance = getDistanceMeters(point, start);
  const endDistance = getDistanceMeters(point, end);
  const length = getDistanceMeters(start, end);
  // The distance from `start` to the foot of the perpendicular, by the law of cosines.
  const offset = (startDistance ** 2 - endDistance ** 2 + length ** 2) / (2 * length);
  return offset > 0 && offset < length
    ? Math.sqrt(Math.max(0, startDistance ** 2 - offset ** 2))
    : Math.min(startDistance, endDistance);
}

function getDistanceToPath(point: Coordinates, path: Coordinates[]): number {
  return Math.min(
    ...path.map((start, index) => getDistanceToSegment(point, start, path[index + 1] ?? start)),
  );
}

export function findNearestStreet(
  streets: MappedStreet[],
  position: Coordinates,
): MappedStreet | null {
  const [nearest] = streets
    .map((street) => ({ street, distanceMeters: getDistanceToPath(position, street.path) }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return nearest?.street ?? null;
}
