import { addMinutes } from 'date-fns/addMinutes';
import type { Journey, JourneyPlan } from '../../../src/modules/journeys/schemas.js';
import type { Coordinates } from '../../../src/schemas/coordinates.js';
import { getMetroFareFils, getTaxiFareFils } from './journey-fares.js';
import {
  createSegment,
  getStreetDistanceMeters,
  getTotalMinutes,
  WAIT_MINUTES,
  type Segment,
} from './journey-segments.js';
import { findNextOpening } from './metro-hours.js';
import { findFastestRides, findNearestStation } from './metro-paths.js';

const MAX_WALK_METERS = 2000;

function scheduleJourney(segments: Segment[], departsAt: Date, metroFareFils = 0): Journey {
  const durationMinutes = getTotalMinutes(segments);
  const vehicleCount = segments.filter(({ mode }) => mode !== 'walk').length;
  const taxiSegments = segments.filter(({ mode }) => mode === 'taxi');
  return {
    departsAt: departsAt.toISOString(),
    arrivesAt: addMinutes(departsAt, durationMinutes).toISOString(),
    durationMinutes,
    transferCount: Math.max(0, vehicleCount - 1),
    fareFils: taxiSegments.reduce((total, taxi) => total + getTaxiFareFils(taxi), metroFareFils),
    legs: segments.map((segment, index) => {
      const elapsedMinutes = getTotalMinutes(segments.slice(0, index)) + WAIT_MINUTES[segment.mode];
      return { ...segment, departsAt: addMinutes(departsAt, elapsedMinutes).toISOString() };
    }),
  };
}

/** The way to or from a station: nothing at the station itself, else a walk or a taxi. */
function listAccessSegments(distanceMeters: number): Segment[] {
  const mode = distanceMeters <= MAX_WALK_METERS ? 'walk' : 'taxi';
  return distanceMeters === 0 ? [] : [createSegment(mode, distanceMeters)];
}

/** Returns null when the ways to and from the stations are no shorter than the direct way. */
function planMetroJourney(
  origin: Coordinates,
  destination: Coordinates,
  departsAt: Date,
): Journey | null {
  const firstStation = findNearestStation(origin);
  const lastStation = findNearestStation(destination);
  const accessMeters = getStreetDistanceMeters(origin, firstStation);
  const egressMeters = getStreetDistanceMeters(lastStation, destination);
  const directMeters = getStreetDistanceMeters(origin, destination);
  if (firstStation === lastStation || accessMeters + egressMeters >= directMeters) {
    return null;
  }
  const segments = [
    ...listAccessSegments(accessMeters),
    ...findFastestRides(firstStation, lastStation),
    ...listAccessSegments(egressMeters),
  ];
  return scheduleJourney(segments, departsAt, getMetroFareFils(firstStation, lastStation));
}

/** Returns the metro's next opening if a ride of `journey` is outside the operating hours. */
function findRequiredOpening(journey: Journey): Date | null {
  const openings = journey.legs
    .filter(({ mode }) => mode === 'metro')
    .map((leg) => {
      const startsAt = new Date(leg.departsAt);
      return findNextOpening(startsAt, addMinutes(startsAt, leg.durationMinutes));
    });
  return openings.find((opening) => opening !== null) ?? null;
}

export function createJourneyPlan(
  origin: Coordinates,
  destination: Coordinates,
  departsAt: Date,
): JourneyPlan {
  const directMeters = getStreetDistanceMeters(origin, destination);
  const journeys = [scheduleJourney([createSegment('taxi', directMeters)], departsAt)];
  if (directMeters <= MAX_WALK_METERS) {
    journeys.push(scheduleJourney([createSegment('walk', directMeters)], departsAt));
  }
  const metroJourney = planMetroJourney(origin, destination, departsAt);
  const metroOpensAt = metroJourney && findRequiredOpening(metroJourney);
  if (metroJourney && !metroOpensAt) {
    journeys.push(metroJourney);
  }
  return {
    items: journeys.sort((first, second) => first.durationMinutes - second.durationMinutes),
    metroOpensAt: metroOpensAt?.toISOString() ?? null,
  };
}
