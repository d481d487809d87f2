import type { DeleteResult, InsertObject } from 'kysely';
import { splitIntoBatches } from '../utils/split-into-batches.js';
import type { Database } from './database.js';
import type { DB } from './tables.generated.js';

/** Keeps a statement small in memory, and its locks short. */
export const BATCH_SIZE = 500;

/** A Kysely DELETE on any table. */
export interface DeleteQuery {
  limit(rowCount: number): { executeTakeFirstOrThrow(): Promise<DeleteResult> };
}

export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: InsertObject<DB, Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    await database.insertInto(table).values(batch).execute();
  }
}

export async function deleteInBatches(
  query: DeleteQuery,
  shutdownSignal: AbortSignal,
): Promise<void> {
  let deletedCount = BATCH_SIZE;
  while (deletedCount === BATCH_SIZE && !shutdownSignal.aborted) {
    const { numDeletedRows } = await query.limit(BATCH_SIZE).executeTakeFirstOrThrow();
    deletedCount = Number(numDeletedRows);
  }
}
