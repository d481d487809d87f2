import { hash, randomBytes } from 'node:crypto';
import { v7 as createUuid } from 'uuid';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import type { DeviceSession } from './schemas.js';
import { recordUserActivity } from './user-activity.js';

export const IDLE_EXPIRY_MS = 30 * DAY_MS;
const TOKEN_BYTE_COUNT = 32;
const MAX_LISTED_SESSIONS = 100;

export interface Session {
  id: string;
  userId: string;
  subjectId: string | null;
  isNational: boolean;
}

type SessionKey = Pick<Session, 'id' | 'userId'>;

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the new session's token. Only its SHA-256 is stored. */
export async function createSession(
  { database, clock }: Dependencies,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const now = clock.now();
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await recordUserActivity(database, userId, now);
  await database
    .insertInto('sessions')
    .values({
      id: createUuid(),
      tokenHash: hashToken(token),
      userId,
      deviceName,
      createdAt: now,
      lastUsedAt: now,
      expiresAt: addMilliseconds(now, IDLE_EXPIRY_MS),
    })
    .execute();
  return token;
}

/** Lists the current session first, then the user's others by most recent use. */
export async function listSessions(
  { database, clock }: Dependencies,
  currentSession: SessionKey,
): Promise<DeviceSession[]> {
  const rows = await database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', currentSession.userId)
    .where('expiresAt', '>', clock.now())
    .orderBy((builder) => builder('id', '=', currentSession.id), 'desc')
    .orderBy('lastUsedAt', 'desc')
    .limit(MAX_LISTED_SESSIONS)
    .execute();
  return rows.map((row) => ({
    ...row,
    isCurrent: row.id === currentSession.id,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt.toISOString(),
  }));
}

/** Returns false when the user has no session with this `id`. */
export async function deleteSession(
  { database }: Dependencies,
  { id, userId }: SessionKey,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteOtherSessions(
  { database }: Dependencies,
  { id, userId }: SessionKey,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', id)
    .execute();
}
