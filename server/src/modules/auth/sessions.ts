import { hash, randomBytes } from 'node:crypto';
import { v7 as createUuid } from 'uuid';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { recordUserActivity } from './user-activity.js';

const IDLE_EXPIRY_MS = 30 * DAY_MS;
const ABSOLUTE_EXPIRY_MS = 180 * DAY_MS;
const TOKEN_BYTE_COUNT = 32;

export interface Session {
  id: string;
  userId: string;
  subjectId: string | null;
  isNational: boolean;
}

function hashToken(token: string): Buffer {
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

/** Reads MySQL on every request, so that a sign-out takes effect at once on every replica. */
export async function authenticateToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<Session | null> {
  const now = clock.now();
  const session = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'sessions.createdAt', 'userId', 'lastUsedAt'])
    .select(['subjectId', 'isNational'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) {
    return null;
  }

  // The idle expiry moves at most daily, so that most requests write nothing.
  if (now >= addMilliseconds(session.lastUsedAt, DAY_MS)) {
    const expiresAtMs = Math.min(
      now.getTime() + IDLE_EXPIRY_MS,
      session.createdAt.getTime() + ABSOLUTE_EXPIRY_MS,
    );
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now, expiresAt: new Date(expiresAtMs) })
      .where('id', '=', session.id)
      .execute();
    await recordUserActivity(database, session.userId, now);
  }
  return session;
}

export async function deleteSession({ database }: Dependencies, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
