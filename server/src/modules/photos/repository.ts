import { hash } from 'node:crypto';
import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { deriveRecordId } from '../../utils/record-id.js';
import { lockUser } from '../profile/repository.js';

export const MAX_PHOTOS_PER_USER = 200;

/** Returns an id derived from `content`, so that a repeated upload stores no second copy. */
export async function storePhoto(
  { database, clock }: Dependencies,
  userId: string,
  content: Buffer,
): Promise<string> {
  const id = deriveRecordId('photo', userId, hash('sha256', content));
  const uploadedAt = clock.now();
  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const { otherPhotoCount } = await transaction
      .selectFrom('photos')
      .select(transaction.fn.countAll<number>().as('otherPhotoCount'))
      .where('userId', '=', userId)
      .where('id', '!=', id)
      .executeTakeFirstOrThrow();
    if (otherPhotoCount >= MAX_PHOTOS_PER_USER) {
      throw new ApiError('photo_limit_reached', `A user can hold ${MAX_PHOTOS_PER_USER} photos`);
    }
    await transaction
      .insertInto('photos')
      .values({ id, userId, content, isAttached: false, uploadedAt })
      .onDuplicateKeyUpdate({ uploadedAt })
      .execute();
  });
  return id;
}

export async function getPhotoContent(
  database: Database,
  userId: string,
  id: string,
): Promise<Buffer> {
  const { content } = await database
    .selectFrom('photos')
    .select('content')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `The user has no photo ${id}`));
  return content;
}

/** Exempts a photo from the removal job. Returns false when the user has no such photo. */
export async function attachPhoto(
  transaction: Database,
  userId: string,
  id: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('photos')
    .set({ isAttached: true })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
