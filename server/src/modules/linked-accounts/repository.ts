import type { Database } from '../../database/database.js';
import { groupBy } from '../../utils/group-by.js';
import type { LinkedAccount } from './schemas.js';

/** Each user's accounts are oldest first, since the ids are UUIDv7. */
export async function listLinkedAccountsByUser(
  database: Database,
  userIds: string[],
): Promise<Map<string, LinkedAccount[]>> {
  const rows = await database
    .selectFrom('linkedAccounts')
    .select(['userId', 'id', 'provider', 'accountNumber', 'nickname', 'allowsPartial'])
    .where('userId', 'in', userIds)
    .orderBy('userId')
    .orderBy('id')
    .execute();
  const accounts = rows.map((row) => ({ verified: true, ...row }));
  return groupBy(accounts, (account) => account.userId);
}

export async function listLinkedAccounts(
  database: Database,
  userId: string,
): Promise<LinkedAccount[]> {
  return (await listLinkedAccountsByUser(database, [userId])).get(userId) ?? [];
}
