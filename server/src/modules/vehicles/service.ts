import { v7 as createUuid } from 'uuid';
import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { catchUnavailable } from '../../gateway/agency-gateway.js';
import { normalizeCode } from '../../input/identifiers.js';
import { deleteUnownedFines } from '../fines/repository.js';
import { refreshFines } from '../fines/service.js';
import { lockUser } from '../profile/repository.js';
import { findRegistration, searchRegistrations, type Registration } from './gateway.js';
import { normalizePlateKey, type PlateKey } from './plates.js';
import { getUserVehicle, listUserVehicles, storeExpiries, type VehicleRow } from './repository.js';
import type { Vehicle, VehicleList, VehicleRequest } from './schemas.js';

const MAX_VEHICLES = 20;

function assembleVehicle(row: VehicleRow, registrations: Registration[]): Vehicle {
  const registration = registrations.find(
    ({ agencyReference }) => agencyReference === row.agencyReference,
  );
  return {
    ...row,
    model: { ar: row.modelAr, en: row.modelEn },
    renewable: registration?.renewalTerms.blockers.length === 0,
    renewalTerms: registration?.renewalTerms ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

/**
 * Updates the stored expiry of `vehicles`, of any users, with one gateway call. Returns their
 * registrations, or null when the agency is unavailable and the stored rows are kept.
 */
export async function refreshVehicles(
  { database, agencyGateway, clock }: Dependencies,
  vehicles: Pick<VehicleRow, 'agencyReference'>[],
): Promise<Registration[] | null> {
  if (vehicles.length === 0) {
    return [];
  }
  const requestedAt = clock.now();
  const agencyReferences = [...new Set(vehicles.map((vehicle) => vehicle.agencyReference))];
  const response = await catchUnavailable(
    agencyGateway.call(searchRegistrations, { agencyReferences }),
  );
  if (!response) {
    return null;
  }
  await runTransaction(database, (transaction) =>
    storeExpiries(transaction, response.items, requestedAt),
  );
  return response.items;
}

export async function listVehicles(
  dependencies: Dependencies,
  userId: string,
): Promise<VehicleList> {
  const { database } = dependencies;
  const storedRows = await listUserVehicles(database, userId);
  const registrations = await refreshVehicles(dependencies, storedRows);
  const rows = await listUserVehicles(database, userId);
  return {
    items: rows.map((row) => assembleVehicle(row, registrations ?? [])),
    unavailableAgencies: registrations ? [] : ['transport'],
  };
}

function assertAddable(existingVehicles: PlateKey[], { emirate, plate }: PlateKey): void {
  if (existingVehicles.some((vehicle) => vehicle.emirate === emirate && vehicle.plate === plate)) {
    throw new ApiError('vehicle_already_added', 'The user has already added this plate');
  }
  if (existingVehicles.length >= MAX_VEHICLES) {
    throw new ApiError('limit_reached', `A user can add ${MAX_VEHICLES} vehicles`, {
      params: { limit: MAX_VEHICLES },
    });
  }
}

export async function addVehicle(
  dependencies: Dependencies,
  userId: string,
  request: VehicleRequest,
): Promise<Vehicle> {
  const { database, agencyGateway, clock } = dependencies;
  const plateKey = normalizePlateKey(request);
  const trafficFileNumber = normalizeCode(request.trafficFileNumber);
  if (!/^\d+$/.test(trafficFileNumber)) {
    throw new ApiError('traffic_file_invalid', 'trafficFileNumber must contain digits only');
  }
  // In parallel, so that two slow agencies cannot add up to more than the app's timeout.
  const [{ registration }] = await Promise.all([
    agencyGateway.call(findRegistration, { ...plateKey, trafficFileNumber }),
    refreshFines(dependencies, [plateKey]),
  ]);
  if (!registration) {
    throw new ApiError('vehicle_not_found', 'plate is not registered under trafficFileNumber');
  }

  const row: VehicleRow = {
    id: createUuid(),
    userId,
    agencyReference: registration.agencyReference,
    ...plateKey,
    modelAr: registration.model.ar,
    modelEn: registration.model.en,
    modelYear: registration.modelYear,
    expiry: registration.expiry,
    updatedAt: clock.now(),
  };
  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    assertAddable(await listUserVehicles(transaction, userId), plateKey);
    await transaction.insertInto('vehicles').values(row).execute();
  });
  return assembleVehicle(row, [registration]);
}

export async function removeVehicle(database: Database, userId: string, id: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const vehicle = await getUserVehicle(transaction, userId, id);
    await transaction
      .deleteFrom('vehicles')
      .where('userId', '=', userId)
      .where('id', '=', id)
      .execute();
    await deleteUnownedFines(transaction, [vehicle]);
  });
}
