import type { Database } from '../../database/database.js';
import type { LinkedAccount } from './schemas.js';

/** Oldest first, since the ids are UUIDv7. */
export async function listLinkedAccounts(
  database: Database,
  userId: string,
): Promise<LinkedAccount[]> {
  const rows = await database
    .selectFrom('linkedAccounts')
    .select(['id', 'provider', 'accountNumber', 'nickname', 'allowsPartial'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ verified: true, ...row }));
}
