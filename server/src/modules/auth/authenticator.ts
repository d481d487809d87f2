import type { Dependencies } from '../../dependencies.js';
import { createBatchLoader } from '../../utils/batch-loader.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { hashToken, IDLE_EXPIRY_MS, type Session } from './sessions.js';
import { recordUserActivity } from './user-activity.js';

const ABSOLUTE_EXPIRY_MS = 180 * DAY_MS;

interface StoredSession extends Session {
  createdAt: Date;
  lastUsedAt: Date;
}

/** Returns the unexpired sessions, keyed on token. */
async function loadSessions(
  { database, clock }: Dependencies,
  tokens: string[],
): Promise<Map<string, StoredSession | undefined>> {
  const keys = tokens.map((token) => ({ token, tokenHash: hashToken(token) }));
  const tokenHashes = keys.map(({ tokenHash }) => tokenHash);
  const sessions = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash', 'sessions.id', 'sessions.createdAt', 'userId', 'lastUsedAt'])
    .select(['subjectId', 'isNational'])
    .where('tokenHash', 'in', tokenHashes)
    .where('expiresAt', '>', clock.now())
    .execute();
  const sessionByHash = new Map(sessions.map((row) => [row.tokenHash.toString('hex'), row]));
  return new Map(
    keys.map(({ token, tokenHash }) => [token, sessionByHash.get(tokenHash.toString('hex'))]),
  );
}

async function extendSession(
  { database, clock }: Dependencies,
  session: StoredSession,
): Promise<void> {
  const now = clock.now();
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

/**
 * The returned function reads MySQL for every request, so that a sign-out takes effect at once on
 * every replica. Requests that arrive together share one statement.
 */
export function createAuthenticator(
  dependencies: Dependencies,
): (token: string) => Promise<Session | null> {
  const loadSession = createBatchLoader((tokens: string[]) => loadSessions(dependencies, tokens));

  return async (token) => {
    const session = await loadSession(token);
    // The idle expiry moves at most daily, so that most requests write nothing.
    if (session && dependencies.clock.now() >= addMilliseconds(session.lastUsedAt, DAY_MS)) {
      await extendSession(dependencies, session);
    }
    return session ?? null;
  };
}
