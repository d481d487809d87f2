import { expressionBuilder, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Database } from '../../database/database.js';
import type { DB, Fines } from '../../database/tables.generated.js';
import { assignIfNewerVersion } from '../../database/upsert.js';
import { deriveRecordId } from '../../utils/record-id.js';
import type { PlateKey } from '../vehicles/plates.js';
import type { GatewayFine } from './gateway.js';

/** A fine is stored once, and belongs to no user: anyone who finds it can pay it. */
export type FineRow = Selectable<Fines>;

const builder = expressionBuilder<DB, 'fines'>();

function matchPlates(plates: PlateKey[]): Expression<SqlBool> {
  return builder.or(plates.map(({ emirate, plate }) => builder.and({ emirate, plate })));
}

export function matchUnownedPlates(): Expression<SqlBool> {
  const owners = builder
    .selectFrom('vehicles')
    .select('userId')
    .whereRef('vehicles.emirate', '=', 'fines.emirate')
    .whereRef('vehicles.plate', '=', 'fines.plate');
  return builder.not(builder.exists(owners));
}

export function getFineId(fine: GatewayFine): string {
  return deriveRecordId('fine', 'police', fine.number);
}

/** Open fines first, each group newest first. */
export async function listFinesByIds(database: Database, ids: string[]): Promise<FineRow[]> {
  if (ids.length === 0) {
    return [];
  }
  return database
    .selectFrom('fines')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('status')
    .orderBy('date', 'desc')
    .orderBy('number', 'desc')
    .execute();
}

/** Keeps the higher `version`, so a refresh that races a payment cannot reopen a fine. */
export async function upsertFineRows(
  database: Database,
  rows: Omit<FineRow, 'updatedAt'>[],
  updatedAt: Date,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  // A fixed order keeps parallel upserts from deadlocking.
  const sortedRows = rows.toSorted((first, second) => first.id.localeCompare(second.id));
  await database
    .insertInto('fines')
    .values(sortedRows.map((row) => ({ ...row, updatedAt })))
    .onDuplicateKeyUpdate({
      updatedAt,
      ...assignIfNewerVersion(['emirate', 'plate', 'amountFils', 'status', 'dueDate']),
    })
    .execute();
}

export function storeFines(database: Database, fines: GatewayFine[], now: Date): Promise<void> {
  const rows = fines.map((fine) => {
    const { offence, location, ...columns } = fine;
    return {
      ...columns,
      id: getFineId(fine),
      offenceAr: offence.ar,
      offenceEn: offence.en,
      locationAr: location.ar,
      locationEn: location.en,
    };
  });
  return upsertFineRows(database, rows, now);
}

/** Deletes the fines of `plates` that no gateway response has listed since `since`. */
export async function deleteUnconfirmedFines(
  database: Database,
  plates: PlateKey[],
  since: Date,
): Promise<void> {
  await database
    .deleteFrom('fines')
    .where(matchPlates(plates))
    .where('updatedAt', '<', since)
    .execute();
}

/** Deletes the fines of those `plates` that no user has among their vehicles. */
export async function deleteUnownedFines(database: Database, plates: PlateKey[]): Promise<void> {
  await database
    .deleteFrom('fines')
    .where(matchPlates(plates))
    .where(matchUnownedPlates())
    .execute();
}
