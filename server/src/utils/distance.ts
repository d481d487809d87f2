import { distance } from 'geokdbush';
import type { Coordinates } from '../schemas/coordinates.js';

/** The great-circle distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance(from.lng, from.lat, to.lng, to.lat) * 1000;
}
