import { sql, type InsertObject } from 'kysely';
import { splitIntoBatches } from '../utils/split-into-batches.js';
import type { Database } from './database.js';
import type { DB } from './tables.generated.js';

/** Keeps a statement below max_allowed_packet, and its locks short. */
const BATCH_SIZE = 2500;

type ExpiringTable = {
  [Table in keyof DB]: DB[Table] extends { expiresAt: Date } ? Table : never;
}[keyof DB];

export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: InsertObject<DB, Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    await database.insertInto(table).values(batch).execute();
  }
}

export async function deleteExpiredRows(
  database: Database,
  table: ExpiringTable,
  now: Date,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const statement = sql`DELETE FROM ${sql.table(table)} WHERE expires_at <= ${now} LIMIT ${BATCH_SIZE}`;
  let deletedCount = BATCH_SIZE;
  while (deletedCount === BATCH_SIZE && !shutdownSignal.aborted) {
    deletedCount = Number((await statement.execute(database)).numAffectedRows);
  }
}
