import type { Database } from '../../database/database.js';
import { ApiError } from '../../errors/api-error.js';
import type { User, UserUpdate } from './schemas.js';

function createDeletedUserError(): ApiError {
  return new ApiError('unauthorized', 'The user of this session was deleted');
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const { subjectId, createdAt, ...user } = await database
    .selectFrom('users')
    .select(['id', 'fullName', 'email', 'mobile', 'language', 'isNational'])
    .select(['subjectId', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedUserError);
  return { ...user, isIdentityVerified: subjectId !== null, createdAt: createdAt.toISOString() };
}

export async function updateUser(
  database: Database,
  userId: string,
  { fullName, language }: UserUpdate,
): Promise<void> {
  if (fullName === undefined && language === undefined) {
    return;
  }
  const trimmedName = fullName?.trim();
  await database
    .updateTable('users')
    .set({ fullName: trimmedName === '' ? null : trimmedName, language })
    .where('id', '=', userId)
    .execute();
}

/** Serializes one user's transactions, so that parallel inserts cannot pass a per-user limit. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(createDeletedUserError);
}
