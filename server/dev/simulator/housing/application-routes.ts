import { searchHousingApplications } from '../../../src/modules/housing-applications/gateway.js';
import { addDaysToDate } from '../../../src/utils/city-date.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { HOUSING_APPLICATION_FIXTURES } from './application-fixtures.js';

const housingApplicationRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  const applications = HOUSING_APPLICATION_FIXTURES.map(
    ({ daysSinceSubmission, ...application }) => ({
      ...application,
      submittedDate: addDaysToDate(simulator.getToday(), -daysSinceSubmission),
    }),
  );

  simulator.implementOperation(searchHousingApplications, ({ subjectId }) => ({
    items: applications.filter((application) => application.subjectId === subjectId),
  }));
};

export default housingApplicationRoutes;
