import type { Coordinates, MapRegion } from '@/types/map';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

const CITY_REGION: MapRegion = { center: { lat: 25.17, lng: 55.28 }, latSpan: 0.3, lngSpan: 0.3 };
/** About 700 m, which shows the streets around a single point. */
const MIN_SPAN_DEGREES = 0.006;
/** Keeps the outermost pins clear of the map's edges. */
const SPAN_PADDING_FACTOR = 1.4;

/** The great-circle distance, by the spherical law of cosines. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const angleCosine =
    Math.sin(fromLat) * Math.sin(toLat) +
    Math.cos(fromLat) * Math.cos(toLat) * Math.cos((to.lng - from.lng) * RADIANS_PER_DEGREE);
  return EARTH_RADIUS_METERS * Math.acos(Math.max(-1, Math.min(1, angleCosine)));
}

function measureRange(values: number[]): { middle: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    middle: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Returns a region that shows all of `points`, or the whole city when there are none. */
export function createMapRegion(points: Coordinates[]): MapRegion {
  if (points.length === 0) {
    return CITY_REGION;
  }
  const latRange = measureRange(points.map((point) => point.lat));
  const lngRange = measureRange(points.map((point) => point.lng));
  return {
    center: { lat: latRange.middle, lng: lngRange.middle },
    latSpan: latRange.span,
    lngSpan: lngRange.span,
  };
}
