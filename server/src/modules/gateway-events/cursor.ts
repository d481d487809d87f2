import type { Database } from '../../database/database.js';

/** Returns the cursor of the last processed event, or an empty string before the first. */
export async function getLastCursor(database: Database): Promise<string> {
  const { lastCursor } = await database
    .selectFrom('gatewayEventCursor')
    .select('lastCursor')
    .executeTakeFirstOrThrow();
  return lastCursor;
}

/** Returns false when another replica has already moved the cursor from `previousCursor`. */
export async function advanceCursor(
  database: Database,
  previousCursor: string,
  cursor: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('gatewayEventCursor')
    .set({ lastCursor: cursor })
    .where('lastCursor', '=', previousCursor)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
