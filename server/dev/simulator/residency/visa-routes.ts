import {
  findVisaApplication,
  searchVisas,
  visaApplicationStatusChanged,
} from '../../../src/modules/visas/gateway.js';
import type { VisaApplication } from '../../../src/modules/visas/schemas.js';
import { addDaysToDate, getCityInstant } from '../../../src/utils/city-date.js';
import { addMilliseconds, HOUR_MS } from '../../../src/utils/time.js';
import { getSeededInteger } from '../random.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { VISA_APPLICATION_FIXTURES, VISA_FIXTURES } from './visa-fixtures.js';

/** The steps are two days apart, within office hours, and the last one was yesterday. */
function createApplicationRows(today: string): [number: string, row: VisaApplication][] {
  return VISA_APPLICATION_FIXTURES.map(({ earlierStatuses, ...application }) => {
    const history = [application.status, ...earlierStatuses].map((status, index) => {
      const openingTime = getCityInstant(addDaysToDate(today, -1 - 2 * index), '08:00');
      const offsetMs = getSeededInteger(`${application.number}:${status}`, 0, 7 * HOUR_MS);
      return { status, occurredAt: addMilliseconds(openingTime, offsetMs).toISOString() };
    });
    return [application.number, { ...application, history }];
  });
}

const visaRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  const applications = simulator.getTable('visa_applications', () =>
    createApplicationRows(simulator.getToday()),
  );
  const visas = VISA_FIXTURES.map(([person, number, type, daysUntilExpiry, dependantName]) => ({
    subjectId: person.subjectId,
    number,
    type,
    holderName: dependantName ?? person.fullName,
    relation: dependantName ? ('dependant' as const) : ('self' as const),
    expiry: addDaysToDate(simulator.getToday(), daysUntilExpiry),
  }));

  simulator.implementOperation(searchVisas, ({ subjectIds }) => ({
    items: visas
      .filter((visa) => subjectIds.includes(visa.subjectId))
      .map((visa) => {
        const status = visa.expiry < simulator.getToday() ? 'expired' : 'active';
        return { ...visa, status } as const;
      }),
  }));

  simulator.implementOperation(findVisaApplication, ({ number }) => ({
    application: applications.get(number) ?? null,
  }));

  // An event for an unknown number opens a residency application.
  simulator.events.onPublish(visaApplicationStatusChanged, ({ number, status }) => {
    const { type = 'residency', history = [] } = applications.get(number) ?? {};
    const step = { status, occurredAt: simulator.clock.now().toISOString() };
    applications.set(number, { number, type, status, history: [step, ...history] });
  });
};

export default visaRoutes;
