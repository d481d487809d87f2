import { randomInt, randomUUID } from 'node:crypto';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import type { Language } from '../../schemas/common.js';
import { addMilliseconds, getSecondsUntil, HOUR_MS } from '../../utils/time.js';
import { enforceRateLimit } from '../rate-limits/service.js';
import {
  assertNotLocked,
  CODE_LIFETIME_MS,
  hashCode,
  hashCodeKey,
  IDENTIFIER_RATE_LIMIT,
  RESEND_DELAY_MS,
  type CodeScope,
} from './code-policy.js';
import type { IssuedCode } from './schemas.js';

const CODE_LENGTH = 6;

interface CodeTarget {
  scope: CodeScope;
  /** The normalized value whose ownership the code proves. It is stored until the code is used. */
  identifier: string;
  language: Language;
  ipAddress: string;
}

interface StoredCode {
  requestId: string;
  sentAt: Date;
  isNew: boolean;
}

/** Replaces the identifier's code with `code`, unless an unused one is within its resend delay. */
async function storeCode(
  dependencies: Dependencies,
  { scope, identifier, language }: CodeTarget,
  code: string,
): Promise<StoredCode> {
  const { database: transaction, config, clock } = dependencies;
  const now = clock.now();
  const keyHash = hashCodeKey(config.HMAC_SECRET, scope.purpose, identifier);

  // The upsert locks the row, so parallel requests for one identifier run in sequence.
  await transaction
    .insertInto('verificationCodes')
    .values({ keyHash, purpose: scope.purpose, language, sentAt: now })
    .onDuplicateKeyUpdate({ keyHash })
    .execute();
  const previous = await transaction
    .selectFrom('verificationCodes')
    .selectAll()
    .where('keyHash', '=', keyHash)
    .executeTakeFirstOrThrow();
  assertNotLocked(previous, now);

  const resendAt = addMilliseconds(previous.sentAt, RESEND_DELAY_MS);
  if (previous.requestId && previous.codeHash && now < resendAt) {
    if (previous.userId !== scope.userId) {
      throw new ApiError('rate_limited', 'Another user requested a code for this identifier', {
        params: { retryAfterSeconds: getSecondsUntil(resendAt, now) },
      });
    }
    return { requestId: previous.requestId, sentAt: previous.sentAt, isNew: false };
  }

  await enforceRateLimit(dependencies, { ...IDENTIFIER_RATE_LIMIT, subject: identifier });
  const requestId = randomUUID();
  const codeHash = hashCode(config.HMAC_SECRET, requestId, code);
  await transaction
    .updateTable('verificationCodes')
    .set({ requestId, codeHash, identifier, language, userId: scope.userId, sentAt: now })
    .where('keyHash', '=', keyHash)
    .execute();
  return { requestId, sentAt: now, isNew: true };
}

/**
 * Creates a one-time code and passes it to `deliverCode`. A repeat within the resend delay
 * delivers nothing and returns the request of the code already sent.
 */
export async function issueCode(
  dependencies: Dependencies,
  target: CodeTarget,
  deliverCode: (code: string) => Promise<void>,
): Promise<IssuedCode> {
  const { database, config } = dependencies;
  if (config.CODES_PER_IP_PER_HOUR !== undefined) {
    await enforceRateLimit(dependencies, {
      name: 'code_per_ip_address',
      subject: target.ipAddress,
      maxCount: config.CODES_PER_IP_PER_HOUR,
      windowMs: HOUR_MS,
    });
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { requestId, sentAt, isNew } = await runTransaction(database, (transaction) =>
    storeCode({ ...dependencies, database: transaction }, target, code),
  );
  if (isNew) {
    try {
      await deliverCode(code);
    } catch (error) {
      // Discarding the undelivered code lets the user request another without the resend delay.
      await database
        .updateTable('verificationCodes')
        .set({ codeHash: null, identifier: null })
        .where('requestId', '=', requestId)
        .execute();
      throw error;
    }
  }

  return {
    requestId,
    expiresAt: addMilliseconds(sentAt, CODE_LIFETIME_MS).toISOString(),
    resendAt: addMilliseconds(sentAt, RESEND_DELAY_MS).toISOString(),
  };
}
