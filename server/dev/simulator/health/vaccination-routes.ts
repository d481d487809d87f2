import { getVaccinationSchedule } from '../../../src/modules/vaccinations/gateway.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { VACCINATION_SCHEDULE } from './vaccination-fixtures.js';

const vaccinationRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(getVaccinationSchedule, () => ({ items: VACCINATION_SCHEDULE }));
};

export default vaccinationRoutes;
