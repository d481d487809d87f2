import type { Database } from '../../database/database.js';
import { selectPage, type Page, type PageQuery } from '../../database/pagination.js';
import { ApiError } from '../../errors/api-error.js';
import type { Notification } from './schemas.js';

export async function listNotifications(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const query = database.selectFrom('notifications').selectAll().where('userId', '=', userId);
  const { items: rows, nextCursor } = await selectPage(query, pageQuery);
  const items = rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    recordId: row.recordId,
    title: { ar: row.titleAr, en: row.titleEn },
    body: { ar: row.bodyAr, en: row.bodyEn },
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  }));
  return { items, nextCursor };
}

export async function markNotificationRead(
  database: Database,
  userId: string,
  id: string,
  now: Date,
): Promise<void> {
  const { numUpdatedRows: matchedCount } = await database
    .updateTable('notifications')
    .set(({ fn, val }) => ({ readAt: fn.coalesce('readAt', val(now)) }))
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (matchedCount === 0n) {
    throw new ApiError('not_found', `The user has no notification ${id}`);
  }
}

export async function markAllNotificationsRead(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();
}
