import { v7 as createUuid } from 'uuid';
import { insertRows } from '../../database/batches.js';
import type { Database } from '../../database/database.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.js';
import type { NotificationKind } from '../notifications/schemas.js';
import type { OutgoingMessage, PushSender } from './push-sender.js';
import { MAX_MESSAGES_PER_POLL, type PushMessage } from './schemas.js';

const DEFAULT_TTL_MS = 7 * DAY_MS;

/** These would mislead a phone that polls much later. */
const TTL_MS_BY_KIND: Partial<Record<NotificationKind, number>> = {
  accident: 2 * HOUR_MS,
  flight: 12 * HOUR_MS,
};

async function enqueueMessages(
  transaction: Database,
  messages: OutgoingMessage[],
  now: Date,
): Promise<void> {
  const rows = messages.map((message) => ({
    ...message,
    id: createUuid(),
    expiresAt: addMilliseconds(now, TTL_MS_BY_KIND[message.kind] ?? DEFAULT_TTL_MS),
  }));
  await insertRows(transaction, 'pushMessages', rows);
}

/** The production PushSender: phones poll the queue. */
export const queuePushSender: PushSender = { sendMessages: enqueueMessages };

/** Oldest first, since the ids are UUIDv7. */
export function listQueuedMessages(
  database: Database,
  { token, sessionId }: Pick<OutgoingMessage, 'token' | 'sessionId'>,
  now: Date,
): Promise<PushMessage[]> {
  return database
    .selectFrom('pushMessages')
    .select(['id', 'kind', 'recordId', 'title', 'body'])
    .where('token', '=', token)
    .where((builder) => builder('sessionId', 'is', null).or('sessionId', '=', sessionId))
    .where('expiresAt', '>', now)
    .orderBy('id')
    .limit(MAX_MESSAGES_PER_POLL)
    .execute();
}

export async function deleteQueuedMessages(
  database: Database,
  token: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  await database
    .deleteFrom('pushMessages')
    .where('token', '=', token)
    .where('id', 'in', ids)
    .execute();
}
