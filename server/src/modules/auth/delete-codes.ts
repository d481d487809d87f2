import type { Dependencies } from '../../dependencies.js';
import { deleteRateLimits } from '../rate-limits/service.js';
import { hashCodeKey, IDENTIFIER_RATE_LIMIT } from './code-policy.js';

/** Removes the user's codes, and the counters of their own `identifiers` (email and mobile). */
export async function deleteUserCodes(
  dependencies: Dependencies,
  userId: string,
  identifiers: string[],
): Promise<void> {
  const { database, config } = dependencies;
  const keyHashes = identifiers.flatMap((identifier) => [
    hashCodeKey(config.HMAC_SECRET, 'sign_in', identifier),
    hashCodeKey(config.HMAC_SECRET, 'contact_change', identifier),
  ]);
  await database.deleteFrom('verificationCodes').where('keyHash', 'in', keyHashes).execute();
  await deleteRateLimits(
    dependencies,
    identifiers.map((subject) => ({ name: IDENTIFIER_RATE_LIMIT.name, subject })),
  );

  // Any other identifier can be another person's. Its counters stay, without the user, so that
  // deleting an account does not reset the limit on guessing that person's code.
  await database
    .updateTable('verificationCodes')
    .set({ userId: null, requestId: null, identifier: null, codeHash: null })
    .where('userId', '=', userId)
    .execute();
}
