import type { Database } from '../../database/database.js';
import { CONFIGURABLE_KINDS, type NotificationSetting } from './schemas.js';

interface SettingKey {
  userId: string;
  kind: string;
}

function formatSettingKey({ userId, kind }: SettingKey): string {
  return `${userId}:${kind}`;
}

/** A kind without a row is enabled. */
async function getMutedKeys(database: Database, userIds: string[]): Promise<Set<string>> {
  const rows = await database
    .selectFrom('notificationSettings')
    .select(['userId', 'kind'])
    .where('userId', 'in', userIds)
    .where('isPushEnabled', '=', false)
    .execute();
  return new Set(rows.map(formatSettingKey));
}

export async function listNotificationSettings(
  database: Database,
  userId: string,
): Promise<NotificationSetting[]> {
  const mutedKeys = await getMutedKeys(database, [userId]);
  return CONFIGURABLE_KINDS.map((kind) => ({
    kind,
    isPushEnabled: !mutedKeys.has(formatSettingKey({ userId, kind })),
  }));
}

export async function saveNotificationSetting(
  database: Database,
  userId: string,
  { kind, isPushEnabled }: NotificationSetting,
): Promise<void> {
  await database
    .insertInto('notificationSettings')
    .values({ userId, kind, isPushEnabled })
    .onDuplicateKeyUpdate({ isPushEnabled })
    .execute();
}

export async function omitMutedNotifications<Item extends SettingKey>(
  database: Database,
  notifications: Item[],
): Promise<Item[]> {
  if (notifications.length === 0) {
    return [];
  }
  const userIds = notifications.map(({ userId }) => userId);
  const mutedKeys = await getMutedKeys(database, userIds);
  return notifications.filter((notification) => !mutedKeys.has(formatSettingKey(notification)));
}
