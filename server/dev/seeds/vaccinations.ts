import { addChild, markPastDosesGiven } from '../../src/modules/vaccinations/service.js';
import { addDaysToDate, addMonthsToDate } from '../../src/utils/city-date.js';
import { getTestUserId, type Seed } from '../seed-test-logins.js';
import { VACCINATION_SCHEDULE } from '../simulator/health/vaccination-fixtures.js';
import { TEST_LOGINS } from '../test-logins.js';

/** Each child turns `ageMonths` in `daysUntilAge` days, and has had every dose due so far. */
const CHILDREN = [
  { login: TEST_LOGINS.resident, name: 'Sami', ageMonths: 12, daysUntilAge: 12 },
  { login: TEST_LOGINS.resident, name: 'Lina', ageMonths: 60, daysUntilAge: 140 },
  { login: TEST_LOGINS.national, name: 'Hessa', ageMonths: 4, daysUntilAge: 4 },
  { login: TEST_LOGINS.businessOwner, name: 'Arjun', ageMonths: 96, daysUntilAge: 75 },
];

const seedVaccinations: Seed = async ({ app, simulator }) => {
  for (const { login, name, ageMonths, daysUntilAge } of CHILDREN) {
    const userId = getTestUserId(login);
    const birthDate = addMonthsToDate(
      addDaysToDate(simulator.getToday(), daysUntilAge),
      -ageMonths,
    );
    const request = { name, birthDate };
    const child = await addChild(app.dependencies, userId, request, VACCINATION_SCHEDULE);
    await markPastDosesGiven(app.dependencies, { userId, childId: child.id });
  }
};

export default seedVaccinations;
