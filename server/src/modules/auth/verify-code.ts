import { timingSafeEqual } from 'node:crypto';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import type { ErrorCode } from '../../errors/error-codes.js';
import { normalizeCode } from '../../input/identifiers.js';
import type { Language } from '../../schemas/common.js';
import { addMilliseconds } from '../../utils/time.js';
import {
  assertNotLocked,
  CODE_LIFETIME_MS,
  countRecentFailures,
  hashCode,
  type CodeScope,
} from './code-policy.js';
import type { CodeVerification } from './schemas.js';

export const VERIFY_CODE_ERROR_CODES: ErrorCode[] = [
  'code_incorrect',
  'code_expired',
  'code_locked',
];

interface VerifiedCode {
  identifier: string;
  language: Language;
}

function createExpiredError(requestId: string): ApiError {
  return new ApiError('code_expired', `requestId ${requestId} is unknown, used or expired`);
}

/** Consumes the code. The row lock makes parallel attempts compare and count in sequence. */
export async function verifyCode(
  { database, config, clock }: Dependencies,
  scope: CodeScope,
  { requestId, code }: CodeVerification,
): Promise<VerifiedCode> {
  const now = clock.now();
  const codeHash = hashCode(config.HMAC_SECRET, requestId, normalizeCode(code));

  const attempt = await runTransaction(database, async (transaction) => {
    const stored = await transaction
      .selectFrom('verificationCodes')
      .selectAll()
      .where('requestId', '=', requestId.toLowerCase())
      .forUpdate()
      .executeTakeFirst();
    if (stored?.purpose !== scope.purpose || stored.userId !== scope.userId) {
      throw createExpiredError(requestId);
    }
    assertNotLocked(stored, now);
    const isExpired = now >= addMilliseconds(stored.sentAt, CODE_LIFETIME_MS);
    if (!stored.codeHash || !stored.identifier || isExpired) {
      throw createExpiredError(requestId);
    }

    const isCorrect = timingSafeEqual(stored.codeHash, codeHash);
    const changes = isCorrect
      ? { failedAttemptCount: 0, lastFailedAt: null, codeHash: null, identifier: null }
      : { failedAttemptCount: countRecentFailures(stored, now) + 1, lastFailedAt: now };
    await transaction
      .updateTable('verificationCodes')
      .set(changes)
      .where('keyHash', '=', stored.keyHash)
      .execute();
    return { ...changes, isCorrect, identifier: stored.identifier, language: stored.language };
  });

  // These errors are thrown after the commit, so that the failed attempt stays counted.
  if (!attempt.isCorrect) {
    assertNotLocked(attempt, now);
    throw new ApiError('code_incorrect', `code does not match requestId ${requestId}`);
  }
  return { identifier: attempt.identifier, language: attempt.language };
}
