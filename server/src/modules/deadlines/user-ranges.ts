import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Dependencies } from '../../dependencies.js';
import { getCityDate } from '../../utils/city-date.js';

const USERS_PER_RANGE = 500;

/** The users whose ids lie between these two, inclusive. */
export interface UserRange {
  firstId: string;
  lastId: string;
}

export function createSingleUserRange(userId: string): UserRange {
  return { firstId: userId, lastId: userId };
}

export function matchUserRange(
  { firstId, lastId }: UserRange,
  column: 'userId' | 'id' = 'userId',
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} BETWEEN ${firstId} AND ${lastId}`;
}

/**
 * Yields the users that `jobName` has not processed on the city's current date. A range counts as
 * processed when the caller requests the next one, so any replica resumes an interrupted run.
 */
export async function* iterateUnprocessedUsers(
  { database, clock }: Dependencies,
  jobName: string,
): AsyncGenerator<UserRange> {
  const date = getCityDate(clock.now());
  const cursor = await database
    .selectFrom('dailyJobCursors')
    .select('lastUserId')
    .where('jobName', '=', jobName)
    .where('date', '=', date)
    .executeTakeFirst();

  let lastUserId = cursor ? cursor.lastUserId : '';
  while (lastUserId !== null) {
    const users = await database
      .selectFrom('users')
      .select('id')
      .where('id', '>', lastUserId)
      .orderBy('id')
      .limit(USERS_PER_RANGE)
      .execute();
    const [firstUser, lastUser] = [users.at(0), users.at(-1)];
    if (firstUser && lastUser) {
      yield { firstId: firstUser.id, lastId: lastUser.id };
    }
    lastUserId = lastUser?.id ?? null;
    await database.replaceInto('dailyJobCursors').values({ jobName, date, lastUserId }).execute();
  }
}
