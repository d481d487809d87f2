import type { Selectable } from 'kysely';
import type { VerificationCodes } from '../../database/tables.generated.js';
import { ApiError } from '../../errors/api-error.js';
import { computeHmac } from '../../utils/hmac.js';
import {
  addMilliseconds,
  getSecondsUntil,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../utils/time.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_DELAY_MS = 30 * SECOND_MS;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;

export const IDENTIFIER_RATE_LIMIT = {
  name: 'code_per_identifier',
  maxCount: 10,
  windowMs: HOUR_MS,
};

/** What a code may be used for. Every purpose but sign-in also binds it to one user. */
export type CodeScope =
  { purpose: 'sign_in'; userId: null } | { purpose: 'contact_change' | 'identity'; userId: string };

type FailedAttempts = Pick<Selectable<VerificationCodes>, 'failedAttemptCount' | 'lastFailedAt'>;

/** The key of the one row that holds an identifier's code and failed attempts for `purpose`. */
export function hashCodeKey(
  secret: string,
  purpose: CodeScope['purpose'],
  identifier: string,
): Buffer {
  return computeHmac(secret, 'code_key', purpose, identifier);
}

export function hashCode(secret: string, requestId: string, code: string): Buffer {
  return computeHmac(secret, 'code', requestId.toLowerCase(), code);
}

function getResetTime({ lastFailedAt }: FailedAttempts): Date {
  return addMilliseconds(lastFailedAt ?? new Date(0), LOCK_DURATION_MS);
}

export function countRecentFailures(attempts: FailedAttempts, now: Date): number {
  return now < getResetTime(attempts) ? attempts.failedAttemptCount : 0;
}

export function assertNotLocked(attempts: FailedAttempts, now: Date): void {
  if (countRecentFailures(attempts, now) >= MAX_FAILED_ATTEMPTS) {
    throw new ApiError('code_locked', `failedAttemptCount reached ${MAX_FAILED_ATTEMPTS}`, {
      params: { retryAfterSeconds: getSecondsUntil(getResetTime(attempts), now) },
    });
  }
}
