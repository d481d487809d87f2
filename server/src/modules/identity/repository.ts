import type { Database } from '../../database/database.js';
import { IDENTITY_RECORD_TABLES } from './identity-records.js';

export interface Identity {
  nationalIdHash: Buffer;
  subjectId: string;
  isNational: boolean;
}

/** Locks the user who has verified `nationalIdHash`, and returns their id. */
export async function lockIdentityOwner(
  transaction: Database,
  nationalIdHash: Buffer,
): Promise<string | undefined> {
  const owner = await transaction
    .selectFrom('users')
    .select('id')
    .where('nationalIdHash', '=', nationalIdHash)
    .forUpdate()
    .executeTakeFirst();
  return owner?.id;
}

/** Sets or removes the user's identity, and deletes the records of the previous one. */
export async function replaceIdentity(
  transaction: Database,
  userId: string,
  identity: Identity | null,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set(identity ?? { nationalIdHash: null, subjectId: null, isNational: false })
    .where('id', '=', userId)
    .execute();
  for (const table of IDENTITY_RECORD_TABLES) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
