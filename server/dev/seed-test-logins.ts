import { join } from 'node:path';
import { refreshRecords } from '../src/modules/deadlines/refresh-records.js';
import { createSingleUserRange } from '../src/modules/deadlines/user-ranges.js';
import { hashNationalId } from '../src/modules/identity/service.js';
import { sendReminders } from '../src/modules/reminders/service.js';
import { importModules } from '../src/utils/import-modules.js';
import { deriveRecordId } from '../src/utils/record-id.js';
import type { DevStack } from './stack.js';
import { TEST_LOGINS, type TestLogin } from './test-logins.js';

/** The default export of each file in seeds/. It gives the test logins one area's records. */
export type Seed = (stack: DevStack) => Promise<void>;

const SEEDS_DIRECTORY = join(import.meta.dirname, 'seeds');

export function getTestUserId(login: TestLogin): string {
  return deriveRecordId('test_login', 'dev', login.email);
}

/** Creates the test logins and their records, unless the database already has a user. */
export async function seedTestLogins(stack: DevStack): Promise<void> {
  await stack.app.ready();
  const { database, clock, config } = stack.app.dependencies;
  if (await database.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    return;
  }

  const users = Object.values(TEST_LOGINS).map((login) => ({
    id: getTestUserId(login),
    fullName: login.fullName.en,
    email: login.email,
    mobile: login.mobile,
    language: 'en' as const,
    nationalIdHash: hashNationalId(config.HMAC_SECRET, login.nationalId),
    subjectId: login.subjectId,
    isNational: login.isNational,
    createdAt: clock.now(),
    lastActiveAt: clock.now(),
  }));
  await database.insertInto('users').values(users).execute();

  for (const { default: seed } of await importModules<{ default: Seed }>(
    SEEDS_DIRECTORY,
    /\.ts$/,
  )) {
    await seed(stack);
  }

  // The work of the daily jobs, so that deadlines and reminders exist at any hour.
  for (const userRange of users.map(({ id }) => createSingleUserRange(id))) {
    await refreshRecords(stack.app.dependencies, userRange);
    await sendReminders(stack.app.dependencies, userRange);
  }
}
