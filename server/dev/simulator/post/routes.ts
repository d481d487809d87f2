import {
  findShipment,
  getShippingOptions,
  listShippingRates,
} from '../../../src/modules/shipments/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { findShipmentFixture } from './shipments.js';
import { calculateRates, DESTINATIONS, MAXIMUM_WEIGHT_GRAMS, ORIGINS } from './tariffs.js';

const postRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(findShipment, ({ trackingNumber }) => ({
    shipment: findShipmentFixture(trackingNumber, simulator.getToday()),
  }));

  simulator.implementOperation(getShippingOptions, () => ({
    origins: ORIGINS,
    destinations: DESTINATIONS,
    maximumWeightGrams: MAXIMUM_WEIGHT_GRAMS,
  }));

  simulator.implementOperation(listShippingRates, ({ origin, destination, weightGrams }) => ({
    items: calculateRates(origin, destination, weightGrams),
  }));
};

export default postRoutes;
