import type { Segment } from './journey-segments.js';
import type { Station } from './metro-network.js';

/** The network runs from west to east, so the simulator's fare zones are bands of longitude. */
const ZONE_BOUNDARY_LONGITUDES = [55.12, 55.24, 55.31];
const METRO_FARES_FILS = [300, 500];
const MAX_METRO_FARE_FILS = 750;

const TAXI_BASE_FARE_FILS = 900;
const TAXI_FILS_PER_KILOMETER = 225;
const MIN_TAXI_FARE_FILS = 1300;

export function getMetroFareFils(from: Station, to: Station): number {
  const crossedBoundaries = ZONE_BOUNDARY_LONGITUDES.filter(
    (lng) => lng > Math.min(from.lng, to.lng) && lng < Math.max(from.lng, to.lng),
  );
  return METRO_FARES_FILS[crossedBoundaries.length] ?? MAX_METRO_FARE_FILS;
}

export function getTaxiFareFils({ distanceMeters }: Segment): number {
  const distanceFareFils = Math.ceil(distanceMeters / 1000) * TAXI_FILS_PER_KILOMETER;
  return Math.max(TAXI_BASE_FARE_FILS + distanceFareFils, MIN_TAXI_FARE_FILS);
}
