import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { normalizeTradeLicenceNumber } from '../../input/identifiers.js';
import {
  getIdentityRecordId,
  refreshIdentityRecords,
  type IdentityRecordSource,
} from '../identity/identity-records.js';
import { storeQuote } from '../quotes/repository.js';
import type { Quote, QuotedService } from '../quotes/schemas.js';
import { findLicence, quoteLicenceRenewal, searchLicences } from './gateway.js';
import type { Licence, LicenceDetails } from './schemas.js';

export const LICENCE_RENEWAL: QuotedService = { kind: 'renewal', agency: 'economy' };

export const LICENCE_SOURCE: IdentityRecordSource<'licences'> = {
  table: 'licences',
  agency: 'economy',
  async fetchRows(agencyGateway, subjectIds) {
    const { items } = await agencyGateway.call(searchLicences, { subjectIds });
    return items.map(({ tradeName, ...columns }) => ({
      ...columns,
      tradeNameAr: tradeName.ar,
      tradeNameEn: tradeName.en,
    }));
  },
};

function convertToLicence(details: LicenceDetails): Licence {
  const id = getIdentityRecordId(LICENCE_SOURCE, details.number);
  return { ...details, id, renewable: details.renewalBlocker === null };
}

export async function listLicences(
  dependencies: Dependencies,
  userId: string,
  subjectId: string,
): Promise<Licence[]> {
  await refreshIdentityRecords(dependencies, LICENCE_SOURCE, [subjectId]);
  const rows = await dependencies.database
    .selectFrom('licences')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('expiry')
    .orderBy('number')
    .execute();
  return rows.map((row) =>
    convertToLicence({ ...row, tradeName: { ar: row.tradeNameAr, en: row.tradeNameEn } }),
  );
}

export async function lookUpLicence(
  { agencyGateway }: Dependencies,
  typedNumber: string,
): Promise<Licence> {
  const number = normalizeTradeLicenceNumber(typedNumber);
  const { licence } = await agencyGateway.call(findLicence, { number });
  if (!licence) {
    throw new ApiError('not_found', `No trade licence has number ${number}`);
  }
  return convertToLicence(licence);
}

/** Needs no verified identity, so that an owner abroad can renew by number. */
export async function createLicenceRenewalQuote(
  { agencyGateway, database }: Dependencies,
  userId: string,
  typedNumber: string,
): Promise<Quote> {
  const number = normalizeTradeLicenceNumber(typedNumber);
  const { quote } = await agencyGateway.call(quoteLicenceRenewal, { number });
  if (!quote) {
    throw new ApiError('licence_not_renewable', `No renewable trade licence has number ${number}`);
  }
  const debt = { subject: number, debtReference: `licence:${number}` };
  return storeQuote(database, { ...quote, ...LICENCE_RENEWAL, ...debt, userId });
}
