import { getJourneyPlan, listJourneyLocations } from '../../../src/modules/journeys/gateway.js';
import type { JourneyLocation } from '../../../src/modules/journeys/schemas.js';
import type { Coordinates } from '../../../src/schemas/coordinates.js';
import { getDistanceMeters } from '../../../src/utils/distance.js';
import { AREAS } from '../areas.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { createJourneyPlan } from './journey-planner.js';
import { STATIONS } from './metro-network.js';

const SERVICE_RADIUS_METERS = 50_000;

const LOCATIONS: JourneyLocation[] = [
  ...STATIONS.map((station, index) => ({
    ...station,
    id: `station_${index + 1}`,
    kind: 'station' as const,
  })),
  ...AREAS.map((area) => ({ ...area, kind: 'area' as const })),
];

function isInServiceArea(point: Coordinates): boolean {
  return AREAS.some((area) => getDistanceMeters(area, point) <= SERVICE_RADIUS_METERS);
}

const journeyRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(listJourneyLocations, () => ({ items: LOCATIONS }));

  simulator.implementOperation(getJourneyPlan, ({ origin, destination, departsAt }) => ({
    plan: [origin, destination].every(isInServiceArea)
      ? createJourneyPlan(origin, destination, new Date(departsAt))
      : null,
  }));
};

export default journeyRoutes;
