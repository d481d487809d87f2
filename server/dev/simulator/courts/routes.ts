import { searchCourtCases, type CourtCase } from '../../../src/modules/court-cases/gateway.js';
import { addDaysToDate } from '../../../src/utils/city-date.js';
import type { SimulatorRoutes } from '../start-simulator.js';

const TUESDAY = 2;

const CIVIL_COURT = { ar: 'المحكمة المدنية الابتدائية', en: 'Civil Court of First Instance' };
const LABOUR_COURT = { ar: 'المحكمة العمالية', en: 'Labour Court' };
const COMMERCIAL_COURT = { ar: 'المحكمة التجارية', en: 'Commercial Court' };
const APPEAL_COURT = { ar: 'محكمة الاستئناف', en: 'Court of Appeal' };

const CASE_FIXTURES: (Omit<CourtCase, 'nextHearing'> & { weeksUntilHearing?: number })[] = [
  { number: '1482/2026', court: CIVIL_COURT, status: 'in_progress', weeksUntilHearing: 2 },
  { number: '1482/2026', court: LABOUR_COURT, status: 'closed' },
  { number: '317/2026', court: COMMERCIAL_COURT, status: 'adjourned', weeksUntilHearing: 5 },
  { number: '5208/2026', court: LABOUR_COURT, status: 'registered', weeksUntilHearing: 3 },
  { number: '96/2025', court: APPEAL_COURT, status: 'judgment_issued' },
];

/** Hearings are on Tuesdays, so that none falls on a weekend. */
function getHearingDate(today: string, weekCount: number): string {
  return addDaysToDate(today, weekCount * 7 + TUESDAY - new Date(today).getUTCDay());
}

const courtRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(searchCourtCases, ({ number }) => {
    const fixtures = CASE_FIXTURES.filter((fixture) => fixture.number === number);
    const today = simulator.getToday();
    return {
      items: fixtures.map(({ weeksUntilHearing, ...courtCase }) => ({
        ...courtCase,
        nextHearing: weeksUntilHearing ? getHearingDate(today, weeksUntilHearing) : null,
      })),
    };
  });
};

export default courtRoutes;
