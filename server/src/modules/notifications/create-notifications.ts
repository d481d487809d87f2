import { v7 as createUuid } from 'uuid';
import { insertRows } from '../../database/batches.js';
import type { Database } from '../../database/database.js';
import type { LocalizedText } from '../../schemas/common.js';
import { groupBy } from '../../utils/group-by.js';
import type { PushSender } from '../push/push-sender.js';
import { listRecipients, type Recipient } from '../push/tokens.js';
import type { NotificationKind } from './schemas.js';
import { omitMutedNotifications } from './settings.js';

/** A notification is written in the transaction of the change that it announces. */
export interface NotificationScope {
  transaction: Database;
  now: Date;
  pushSender: PushSender;
}

export interface NotificationText {
  /** Can appear on a lock screen, so it holds no amount and no visa or court detail. */
  title: LocalizedText;
  body: LocalizedText;
}

export interface NotificationContent extends NotificationText {
  kind: NotificationKind;
  /** The record that a tap on the notification opens. */
  recordId: string | null;
}

export interface NewNotification extends NotificationContent {
  userId: string;
}

export async function addToInboxes(
  transaction: Database,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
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
  await insertRows(transaction, 'notifications', rows);
}

/** Sends each title to its user's signed-in phones, unless the user has turned its kind off. */
export async function pushToUsers(
  { transaction, now, pushSender }: NotificationScope,
  notifications: Omit<NewNotification, 'body'>[],
): Promise<void> {
  const enabledNotifications = await omitMutedNotifications(transaction, notifications);
  const userIds = enabledNotifications.map(({ userId }) => userId);
  if (userIds.length === 0) {
    return;
  }
  const recipients = await listRecipients(transaction, now, (builder) =>
    builder('pushTokens.userId', 'in', userIds),
  );
  const recipientsByUserId = groupBy(recipients, ({ userId }) => userId);
  const messages = enabledNotifications.flatMap(({ userId, kind, recordId, title }) =>
    (recipientsByUserId.get(userId) ?? []).map(({ token, sessionId, language }) => ({
      token,
      sessionId,
      kind,
      recordId,
      title: title[language],
      body: null,
    })),
  );
  await pushSender.sendMessages(transaction, messages, now);
}

/** Gives each notification an inbox row and a push. */
export async function createNotifications(
  scope: NotificationScope,
  notifications: NewNotification[],
): Promise<void> {
  await addToInboxes(scope.transaction, notifications, scope.now);
  await pushToUsers(scope, notifications);
}

/** Pushes public content, with its body. Each signed-in subscriber also gets one inbox row. */
export async function notifySubscribers(
  { transaction, now, pushSender }: NotificationScope,
  subscribers: Recipient[],
  content: NotificationContent,
): Promise<void> {
  const userIds = new Set(subscribers.flatMap(({ userId }) => userId ?? []));
  const notifications = [...userIds].map((userId) => ({ ...content, userId }));
  const messages = subscribers.map(({ token, language }) => ({
    ...content,
    token,
    sessionId: null,
    title: content.title[language],
    body: content.body[language],
  }));
  await addToInboxes(transaction, notifications, now);
  await pushSender.sendMessages(transaction, messages, now);
}
