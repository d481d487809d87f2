import type { Coordinates } from '../../../src/schemas/coordinates.js';
import { getDistanceMeters } from '../../../src/utils/distance.js';
import { createSegment, getTotalMinutes, type Segment } from './journey-segments.js';
import { INTERCHANGES, METRO_ROUTES, STATIONS, type Station } from './metro-network.js';

export function findNearestStation(point: Coordinates): Station {
  return STATIONS.reduce((nearest, station) =>
    getDistanceMeters(point, station) < getDistanceMeters(point, nearest) ? station : nearest,
  );
}

function findDirectRide(from: Station, to: Station): Segment | null {
  const route = METRO_ROUTES.find(
    ({ stations }) => stations.includes(from) && stations.includes(to),
  );
  if (!route || from === to) {
    return null;
  }
  const isForward = route.stations.indexOf(from) < route.stations.indexOf(to);
  const stations = isForward ? route.stations : route.stations.toReversed();
  const stops = stations.slice(stations.indexOf(from) + 1, stations.indexOf(to) + 1);
  const distanceMeters = stops.reduce(
    (total, stop, index) => total + getDistanceMeters(stops[index - 1] ?? from, stop),
    0,
  );
  return {
    ...createSegment('metro', distanceMeters),
    metroRide: {
      lineName: route.lineName,
      lineColor: route.lineColor,
      terminus: (stations.at(-1) ?? to).name,
      fromStation: from.name,
      toStation: to.name,
      stopCount: stops.length,
    },
  };
}

/** Any two routes share an interchange, so no path needs more than one change of trains. */
export function findFastestRides(from: Station, to: Station): Segment[] {
  const paths = [
    [findDirectRide(from, to)],
    ...INTERCHANGES.map((station) => [findDirectRide(from, station), findDirectRide(station, to)]),
  ];
  return paths
    .filter((path) => path.every((ride) => ride !== null))
    .reduce((fastest, path) => (getTotalMinutes(path) < getTotalMinutes(fastest) ? path : fastest));
}
