import { listCityPlaces } from '../../../src/modules/places/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { createPlaceFixtures } from './place-fixtures.js';

const placeRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(listCityPlaces, ({ type }) => ({
    items: createPlaceFixtures(type),
  }));
};

export default placeRoutes;
