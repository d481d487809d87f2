import { sql } from 'kysely';
import { SESSION_TIMEOUT_MS, type Database } from './database.js';

const HEARTBEAT_INTERVAL_MS = SESSION_TIMEOUT_MS / 3;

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
    // A failed heartbeat means a lost connection, which RELEASE_LOCK reports.
    const heartbeat = setInterval(() => {
      sql`SELECT 1`.execute(connection).catch(() => undefined);
    }, HEARTBEAT_INTERVAL_MS);
    try {
      await callback();
    } finally {
      clearInterval(heartbeat);
      await sql`SELECT RELEASE_LOCK(${lockName})`.execute(connection);
    }
  });
}
