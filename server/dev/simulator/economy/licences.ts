import type { LicenceDetails } from '../../../src/modules/licences/schemas.js';
import { addDaysToDate } from '../../../src/utils/city-date.js';
import type { Simulator } from '../simulator.js';
import type { StateTable } from '../state-table.js';
import { LICENCE_FIXTURES, LICENCE_RENEWAL_WINDOW_DAYS } from './licence-fixtures.js';

const FIRST_CREATED_NUMBER = 3_000_000;

export interface RegisteredLicence extends Omit<LicenceDetails, 'status' | 'renewalBlocker'> {
  subjectId: string;
  restriction?: 'suspended' | 'lease_expired';
}

/** Keyed on `number`. */
export function getLicenceTable(simulator: Simulator): StateTable<RegisteredLicence> {
  return simulator.getTable('trade_licences', () =>
    LICENCE_FIXTURES.map(({ daysUntilExpiry, ...licence }) => [
      licence.number,
      { ...licence, expiry: addDaysToDate(simulator.getToday(), daysUntilExpiry) },
    ]),
  );
}

/** Creates a licence that is renewable, unless `overrides` prevent that. */
export function createLicence(
  simulator: Simulator,
  overrides: Partial<RegisteredLicence> = {},
): RegisteredLicence {
  const licences = getLicenceTable(simulator);
  const licence = {
    subjectId: 'subject-owner-abroad',
    number: String(FIRST_CREATED_NUMBER + licences.size),
    tradeName: { ar: 'مكتبة الفانوس', en: 'Lantern Bookshop' },
    expiry: addDaysToDate(simulator.getToday(), 20),
    ...overrides,
  };
  licences.set(licence.number, licence);
  return licence;
}

/** Adds the properties that depend on `today`. */
export function describeLicence(
  licence: RegisteredLicence,
  today: string,
): RegisteredLicence & LicenceDetails {
  const { expiry, restriction } = licence;
  const statusByDate = expiry < today ? 'expired' : 'active';
  const isDue = expiry <= addDaysToDate(today, LICENCE_RENEWAL_WINDOW_DAYS);
  return {
    ...licence,
    status: restriction === 'suspended' ? restriction : statusByDate,
    renewalBlocker: restriction ?? (isDue ? null : 'not_due'),
  };
}
