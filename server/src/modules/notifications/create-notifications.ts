import { v7 as createUuid } from 'uuid';
import type { Database } from '../../database/database.js';
import type { Notifications } from '../../database/tables.generated.js';
import type { LocalizedText } from '../../schemas/common.js';

export interface NotificationText {
  /** Can appear on a lock screen, so it holds no amount and no visa or court detail. */
  title: LocalizedText;
  body: LocalizedText;
}

export interface NewNotification extends NotificationText {
  userId: string;
  kind: Notifications['kind'];
  /** The record that a tap on the notification opens. */
  recordId: string | null;
}

export async function createNotifications(
  transaction: Database,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
  if (notifications.length === 0) {
    return;
  }
  const rows = notifications.map(({ userId, kind, recordId, title, body }) => ({
    id: createUuid(),
    userId,
    kind,
    recordId,
    titleAr: title.ar,
    titleEn: title.en,
    bodyAr: body.ar,
    bodyEn: body.en,
    createdAt: now,
  }));
  await transaction.insertInto('notifications').values(rows).execute();
}
