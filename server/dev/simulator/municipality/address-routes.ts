import { matchesSearchQuery } from '../../../src/input/search-text.js';
import { findBuilding, searchAddresses } from '../../../src/modules/addresses/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { ADDRESSES } from './address-fixtures.js';

const MAX_RESULT_COUNT = 20;

const addressRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(findBuilding, ({ buildingCode }) => ({
    address: ADDRESSES.find((address) => address.buildingCode === buildingCode) ?? null,
  }));

  simulator.implementOperation(searchAddresses, ({ query }) => ({
    items: ADDRESSES.filter(({ name, street, area }) =>
      matchesSearchQuery(query, [name, street, area]),
    ).slice(0, MAX_RESULT_COUNT),
  }));
};

export default addressRoutes;
