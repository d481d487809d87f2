import { addVehicle } from '../../src/modules/vehicles/service.js';
import { getTestUserId, type Seed } from '../seed-test-logins.js';
import { VEHICLE_FIXTURES } from '../simulator/transport/vehicle-fixtures.js';
import { TEST_LOGINS } from '../test-logins.js';

const seedVehicles: Seed = async ({ app }) => {
  for (const { owner, ...vehicle } of VEHICLE_FIXTURES) {
    if (owner) {
      await addVehicle(app.dependencies, getTestUserId(TEST_LOGINS[owner]), vehicle);
    }
  }
};

export default seedVehicles;
