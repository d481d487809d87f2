import { listInstitutions } from '../../../src/modules/education/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { INSTITUTIONS } from './fixtures.js';

const educationRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(listInstitutions, () => ({ items: INSTITUTIONS }));
};

export default educationRoutes;
