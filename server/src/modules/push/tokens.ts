import {
  expressionBuilder,
  type Expression,
  type ExpressionBuilder,
  type Selectable,
  type SqlBool,
} from 'kysely';
import type { Database } from '../../database/database.js';
import type { DB, PushTokens } from '../../database/tables.generated.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import type { Language } from '../../schemas/common.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../utils/time.js';
import { enforceRateLimit } from '../rate-limits/service.js';

/** The app registers at every launch, which renews this. */
const TOKEN_TTL_MS = 180 * DAY_MS;

/** High, because carrier NAT puts many phones behind one address. */
const NEW_TOKENS_PER_IP_PER_MINUTE = 600;

interface Registration {
  token: string;
  language: Language;
  sessionId: string | null;
  ipAddress: string;
}

/** `userId` and `sessionId` are null unless the token's session is active. */
export interface Recipient {
  token: string;
  userId: string | null;
  sessionId: string | null;
  language: Language;
}

export function findPushToken(
  database: Database,
  token: string,
): Promise<Selectable<PushTokens> | undefined> {
  return database
    .selectFrom('pushTokens')
    .selectAll()
    .where('token', '=', token)
    .executeTakeFirst();
}

export async function assertRegistered(database: Database, token: string): Promise<void> {
  if (!(await findPushToken(database, token))) {
    throw new ApiError('not_found', 'The push token is not registered');
  }
}

/** Ties `token` to the session, or unties it when there is none. */
export async function registerPushToken(
  dependencies: Dependencies,
  { token, language, sessionId, ipAddress }: Registration,
): Promise<void> {
  const { database, clock } = dependencies;
  if (!(await findPushToken(database, token))) {
    await enforceRateLimit(dependencies, {
      name: 'push_token',
      subject: ipAddress,
      maxCount: NEW_TOKENS_PER_IP_PER_MINUTE,
      windowMs: MINUTE_MS,
    });
  }

  await runTransaction(database, async (transaction) => {
    // The lock keeps a concurrent sign-out from failing the foreign key.
    const session = await transaction
      .selectFrom('sessions')
      .select(['id', 'userId'])
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirst();
    const columns = {
      language,
      sessionId: session?.id ?? null,
      userId: session?.userId ?? null,
      expiresAt: addMilliseconds(clock.now(), TOKEN_TTL_MS),
    };
    await transaction
      .insertInto('pushTokens')
      .values({ ...columns, token })
      .onDuplicateKeyUpdate(columns)
      .execute();
  });
}

/** A signed-in recipient has the user's language, and a guest the phone's. */
export function listRecipients(
  database: Database,
  now: Date,
  createCondition: (builder: ExpressionBuilder<DB, 'pushTokens'>) => Expression<SqlBool>,
): Promise<Recipient[]> {
  return database
    .selectFrom('pushTokens')
    .leftJoin('sessions', (join) =>
      join.onRef('sessions.id', '=', 'pushTokens.sessionId').on('sessions.expiresAt', '>', now),
    )
    .leftJoin('users', 'users.id', 'sessions.userId')
    .select(['token', 'sessions.userId', 'sessions.id as sessionId'])
    .select(({ fn }) => fn.coalesce('users.language', 'pushTokens.language').as('language'))
    .where(createCondition(expressionBuilder()))
    .execute();
}
