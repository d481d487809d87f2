import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { catchUnavailable } from '../../gateway/agency-gateway.js';
import { normalizeCode } from '../../input/identifiers.js';
import { normalizePlateKey, type PlateKey } from '../vehicles/plates.js';
import {
  findLicenceFines,
  findPlateFines,
  searchFines,
  type FineLookupResult,
  type GatewayFine,
} from './gateway.js';
import { deleteUnconfirmedFines, getFineId, listFinesByIds, storeFines } from './repository.js';
import type { FineList, FineQuery } from './schemas.js';

function replacePlateFines(
  { database, clock }: Dependencies,
  plates: PlateKey[],
  fines: GatewayFine[],
  requestedAt: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await storeFines(transaction, fines, clock.now());
    await deleteUnconfirmedFines(transaction, plates, requestedAt);
  });
}

/**
 * Replaces the stored fines of `vehicles`, of any users, with one gateway call. Returns false when
 * the agency is unavailable and the stored fines are kept.
 */
export async function refreshFines(
  dependencies: Dependencies,
  vehicles: PlateKey[],
): Promise<boolean> {
  if (vehicles.length === 0) {
    return true;
  }
  const { agencyGateway, clock } = dependencies;
  const requestedAt = clock.now();
  const plates = vehicles.map(({ emirate, plate }) => ({ emirate, plate }));
  const response = await catchUnavailable(agencyGateway.call(searchFines, { plates }));
  if (response) {
    await replacePlateFines(dependencies, plates, response.items, requestedAt);
  }
  return response !== null;
}

async function fetchPlateFines(
  dependencies: Dependencies,
  plateKey: PlateKey,
): Promise<FineLookupResult> {
  const requestedAt = dependencies.clock.now();
  const result = await dependencies.agencyGateway.call(findPlateFines, plateKey);
  await replacePlateFines(dependencies, [plateKey], result.items, requestedAt);
  return result;
}

async function fetchLicenceFines(
  { database, agencyGateway, clock }: Dependencies,
  licenceNumber: string,
): Promise<FineLookupResult> {
  if (!/^\d+$/.test(licenceNumber)) {
    throw new ApiError('driving_licence_invalid', 'licenceNumber must contain digits only');
  }
  const result = await agencyGateway.call(findLicenceFines, { licenceNumber });
  await runTransaction(database, (transaction) =>
    storeFines(transaction, result.items, clock.now()),
  );
  return result;
}

function fetchFines(
  dependencies: Dependencies,
  { plate, emirate, licenceNumber }: FineQuery,
): Promise<FineLookupResult> {
  if (plate && !licenceNumber) {
    return fetchPlateFines(dependencies, normalizePlateKey({ emirate, plate }));
  }
  if (licenceNumber && !plate) {
    return fetchLicenceFines(dependencies, normalizeCode(licenceNumber));
  }
  throw new ApiError('validation_failed', 'Exactly one of plate and licenceNumber is required');
}

/** Stores the fines that it finds, because a payment prices its items from MySQL. */
export async function lookUpFines(dependencies: Dependencies, query: FineQuery): Promise<FineList> {
  const { isRegistered, items: fines } = await fetchFines(dependencies, query);
  const rows = await listFinesByIds(dependencies.database, fines.map(getFineId));
  const items = rows.map((row) => ({
    ...row,
    offence: { ar: row.offenceAr, en: row.offenceEn },
    location: { ar: row.locationAr, en: row.locationEn },
  }));
  return { isRegistered, items };
}
