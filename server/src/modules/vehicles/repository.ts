import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import type { Vehicles } from '../../database/tables.generated.js';
import { assignInsertedValues } from '../../database/upsert.js';
import { ApiError } from '../../errors/api-error.js';
import type { Registration } from './gateway.js';

export type VehicleRow = Selectable<Vehicles>;

export function listUserVehicles(database: Database, userId: string): Promise<VehicleRow[]> {
  return database
    .selectFrom('vehicles')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('expiry')
    .orderBy('id')
    .execute();
}

export function getUserVehicle(
  database: Database,
  userId: string,
  id: string,
): Promise<VehicleRow> {
  return database
    .selectFrom('vehicles')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `The user has no vehicle ${id}`));
}

/**
 * Updates every user's row of each registration. A row written after `requestedAt` is kept, so a
 * refresh that races a renewal cannot restore the previous expiry.
 */
export async function storeExpiries(
  transaction: Database,
  registrations: Pick<Registration, 'agencyReference' | 'expiry'>[],
  requestedAt: Date,
): Promise<void> {
  if (registrations.length === 0) {
    return;
  }
  const expiryByReference = new Map(
    registrations.map(({ agencyReference, expiry }) => [agencyReference, expiry]),
  );
  const rows = await transaction
    .selectFrom('vehicles')
    .selectAll()
    .where('agencyReference', 'in', [...expiryByReference.keys()])
    .where('updatedAt', '<=', requestedAt)
    .forUpdate()
    .execute();
  if (rows.length === 0) {
    return;
  }
  const updatedRows = rows.map((row) => ({
    ...row,
    expiry: expiryByReference.get(row.agencyReference) ?? row.expiry,
    updatedAt: requestedAt,
  }));
  await transaction
    .insertInto('vehicles')
    .values(updatedRows)
    .onDuplicateKeyUpdate(assignInsertedValues(['expiry', 'updatedAt']))
    .execute();
}
