import { sql } from 'kysely';
import { v7 as createUuid } from 'uuid';
import type { Dependencies } from '../../dependencies.js';
import type { Contact } from '../../messaging/code-sender.js';
import type { Language } from '../../schemas/common.js';

export const USER_COLUMN_BY_CHANNEL = { email: 'email', sms: 'mobile' } as const;

/** Returns the id of the user who owns `contact`. A first sign-in creates that user. */
export async function findOrCreateUser(
  { database, clock }: Dependencies,
  contact: Contact,
  language: Language,
): Promise<string> {
  const now = clock.now();
  const column = USER_COLUMN_BY_CHANNEL[contact.channel];
  await database
    .insertInto('users')
    .values({
      id: createUuid(),
      [column]: contact.recipient,
      language,
      createdAt: now,
      lastActiveAt: now,
    })
    .onDuplicateKeyUpdate({ id: sql`id` })
    .execute();
  const user = await database
    .selectFrom('users')
    .select('id')
    .where(column, '=', contact.recipient)
    .executeTakeFirstOrThrow();
  return user.id;
}
