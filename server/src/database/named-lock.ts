import { sql } from 'kysely';
import type { Database } from './database.js';

/**
 * Runs `callback` unless another connection holds the lock `name`. MySQL releases the lock when
 * its connection ends, so a crashed replica blocks no other.
 */
export async function runWithNamedLock(
  database: Database,
  name: string,
  callback: () => Promise<void>,
): Promise<void> {
  // Lock names are global to the MySQL server and limited to 64 characters.
  const lockName = sql`SHA2(CONCAT(DATABASE(), ':', ${name}), 256)`;
  await database.connection().execute(async (connection) => {
    const { acquired } = await connection
      .selectNoFrom(sql<number>`GET_LOCK(${lockName}, 0)`.as('acquired'))
      .executeTakeFirstOrThrow();
    if (acquired !== 1) {
      return;
    }
    try {
      await callback();
    } finally {
      await sql`SELECT RELEASE_LOCK(${lockName})`.execute(connection);
    }
  });
}
