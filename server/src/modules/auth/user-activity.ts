import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { replaceIdentity } from '../identity/repository.js';

/** Mobile numbers are reassigned, so whoever signs in after this long may be another person. */
const IDENTITY_IDLE_EXPIRY_MS = 90 * DAY_MS;

/** Moves `lastActiveAt` to `now`, after removing an identity that has expired through disuse. */
export async function recordUserActivity(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const idleUser = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('lastActiveAt', '<=', addMilliseconds(now, -IDENTITY_IDLE_EXPIRY_MS))
    .executeTakeFirst();
  if (idleUser) {
    await runTransaction(database, (transaction) => replaceIdentity(transaction, userId, null));
  }
  await database.updateTable('users').set({ lastActiveAt: now }).where('id', '=', userId).execute();
}
