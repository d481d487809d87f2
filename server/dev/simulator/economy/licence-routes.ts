import { Type } from 'typebox';
import {
  findLicence,
  quoteLicenceRenewal,
  searchLicences,
} from '../../../src/modules/licences/gateway.js';
import { LICENCE_RENEWAL } from '../../../src/modules/licences/service.js';
import { AgencyReference, CalendarDate } from '../../../src/schemas/common.js';
import { addMonthsToDate } from '../../../src/utils/city-date.js';
import { registerQuotedService } from '../payments/quotes.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { LICENCE_RENEWAL_FEE_FILS, LICENCE_TERM_MONTHS } from './licence-fixtures.js';
import {
  createLicence,
  describeLicence,
  getLicenceTable,
  type RegisteredLicence,
} from './licences.js';

const NewLicence = Type.Object({
  subjectId: Type.Optional(AgencyReference),
  expiry: Type.Optional(CalendarDate),
});

const licenceRoutes: SimulatorRoutes = async (server, { simulator }) => {
  const licences = getLicenceTable(simulator);
  const issueQuote = registerQuotedService<RegisteredLicence>(simulator, {
    ...LICENCE_RENEWAL,
    findFailure: ({ number, expiry }) =>
      licences.get(number)?.expiry === expiry ? null : 'item_already_paid',
    applyCredit: (licence) => {
      const expiry = addMonthsToDate(licence.expiry, LICENCE_TERM_MONTHS);
      licences.set(licence.number, { ...licence, expiry });
      return { expiryDate: expiry };
    },
  });

  simulator.implementOperation(searchLicences, ({ subjectIds }) => ({
    items: licences
      .listRows()
      .filter((licence) => subjectIds.includes(licence.subjectId))
      .map((licence) => describeLicence(licence, simulator.getToday())),
  }));

  simulator.implementOperation(findLicence, ({ number }) => {
    const licence = licences.get(number);
    return { licence: licence ? describeLicence(licence, simulator.getToday()) : null };
  });

  simulator.implementOperation(quoteLicenceRenewal, ({ number }) => {
    const licence = licences.get(number);
    const isRenewable = licence && !describeLicence(licence, simulator.getToday()).renewalBlocker;
    return { quote: isRenewable ? issueQuote(licence, LICENCE_RENEWAL_FEE_FILS) : null };
  });

  server.post('/control/licences', { schema: { body: NewLicence } }, async ({ body }) =>
    createLicence(simulator, body),
  );
};

export default licenceRoutes;
