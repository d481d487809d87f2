import type { Database } from '../../database/database.js';

export async function recordUserActivity(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await database.updateTable('users').set({ lastActiveAt: now }).where('id', '=', userId).execute();
}
