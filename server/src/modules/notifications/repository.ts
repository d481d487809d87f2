import type { Database } from '../../database/database.js';

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  const { unreadCount } = await database
    .selectFrom('notifications')
    .select(database.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unreadCount;
}
