import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { computeHmac } from '../../utils/hmac.js';
import { addMilliseconds, getSecondsUntil } from '../../utils/time.js';

interface RateLimit {
  name: string;
  /** The user id, identifier or IP address being counted. Only its HMAC is stored. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

type RateLimitKey = Pick<RateLimit, 'name' | 'subject'>;

function hashRateLimitKey(secret: string, { name, subject }: RateLimitKey): Buffer {
  return computeHmac(secret, 'rate_limit', name, subject);
}

/** Counts one request in a fixed window that all replicas share. Throws above `maxCount`. */
export async function enforceRateLimit(
  { database, clock, config }: Dependencies,
  { name, subject, maxCount, windowMs }: RateLimit,
): Promise<void> {
  const now = clock.now();
  const keyHash = hashRateLimitKey(config.HMAC_SECRET, { name, subject });
  const nextExpiresAt = addMilliseconds(now, windowMs);

  // LAST_INSERT_ID(value) returns the new count as insertId, so the increment and read are atomic.
  const { insertId: requestCount } = await database
    .insertInto('rateLimits')
    .values({ keyHash, requestCount: sql`LAST_INSERT_ID(1)`, expiresAt: nextExpiresAt })
    .onDuplicateKeyUpdate({
      requestCount: sql`LAST_INSERT_ID(IF(expires_at <= ${now}, 1, request_count + 1))`,
      expiresAt: sql`IF(expires_at <= ${now}, ${nextExpiresAt}, expires_at)`,
    })
    .executeTakeFirstOrThrow();
  if (Number(requestCount) <= maxCount) {
    return;
  }

  const window = await database
    .selectFrom('rateLimits')
    .select('expiresAt')
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();
  throw new ApiError('rate_limited', `Rate limit ${name} allows ${maxCount} per ${windowMs} ms`, {
    params: { retryAfterSeconds: getSecondsUntil(window?.expiresAt ?? now, now) },
  });
}

export async function deleteRateLimits(
  { database, config }: Dependencies,
  keys: RateLimitKey[],
): Promise<void> {
  const keyHashes = keys.map((key) => hashRateLimitKey(config.HMAC_SECRET, key));
  await database.deleteFrom('rateLimits').where('keyHash', 'in', keyHashes).execute();
}
