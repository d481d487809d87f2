import type { Language, Schema } from '@/types/api';
import type { Coordinates, MapRegion } from '@/types/map';
import { createMapRegion, getDistanceMeters } from './coordinates';
import { sortByText } from './sort-by-text';

const FRAMED_PLACE_COUNT = 4;
/** A map that included a user farther away than this would draw the pins on top of each other. */
const MAX_FRAMED_DISTANCE_METERS = 50_000;

export interface ListedPlace extends Schema<'Place'> {
  /** Null when the user's position is unknown. */
  distanceMeters: number | null;
}

/** Sorts by distance from `position`, or by name without one. */
export function sortPlaces(
  places: Schema<'Place'>[],
  position: Coordinates | null,
  language: Language,
): ListedPlace[] {
  if (!position) {
    const listedPlaces = places.map((place) => ({ ...place, distanceMeters: null }));
    return sortByText(listedPlaces, (place) => place.name[language], language);
  }
  return places
    .map((place) => ({ ...place, distanceMeters: getDistanceMeters(position, place) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Frames the user with the nearest few places, or all of `sortedPlaces` without a position. */
export function createFinderRegion(
  sortedPlaces: Coordinates[],
  position: Coordinates | null,
): MapRegion {
  if (!position) {
    return createMapRegion(sortedPlaces);
  }
  const nearestPlaces = sortedPlaces.slice(0, FRAMED_PLACE_COUNT);
  const isUserNearby =
    getDistanceMeters(position, nearestPlaces[0] ?? position) <= MAX_FRAMED_DISTANCE_METERS;
  return createMapRegion(isUserNearby ? [position, ...nearestPlaces] : nearestPlaces);
}
