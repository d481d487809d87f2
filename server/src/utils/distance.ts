import type { Coordinates } from '../schemas/coordinates.js';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type Vector = [x: number, y: number, z: number];

/** Straight-line distances between these vectors sort as great-circle distances do. */
export function convertToUnitVector({ lat, lng }: Coordinates): Vector {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  return [
    Math.cos(latRadians) * Math.cos(lngRadians),
    Math.cos(latRadians) * Math.sin(lngRadians),
    Math.sin(latRadians),
  ];
}

export function getSquaredDistance(from: Vector, to: Vector): number {
  return (from[0] - to[0]) ** 2 + (from[1] - to[1]) ** 2 + (from[2] - to[2]) ** 2;
}

/** The great-circle distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const chord = Math.sqrt(getSquaredDistance(convertToUnitVector(from), convertToUnitVector(to)));
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, chord / 2));
}

export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map((item) => ({ item, distanceMeters: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}
