import { getFoundation } from '../../../src/modules/donations/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { FOUNDATION_FIXTURES } from './foundation-fixtures.js';

const charityRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(getFoundation, ({ id }) => ({ id, ...FOUNDATION_FIXTURES[id] }));

  // A foundation accepts every donation, and reports no balance.
  simulator.creditHandlers.set('donation', () => ({ applyCredit: () => ({}) }));
};

export default charityRoutes;
