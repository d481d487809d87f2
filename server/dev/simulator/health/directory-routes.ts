import {
  listDoctors,
  listHealthFacilities,
} from '../../../src/modules/health-directory/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { DOCTORS, HEALTH_FACILITIES } from './directory-fixtures.js';

const healthDirectoryRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(listDoctors, () => ({ items: DOCTORS }));
  simulator.implementOperation(listHealthFacilities, () => ({ items: HEALTH_FACILITIES }));
};

export default healthDirectoryRoutes;
