import type { NotNull } from 'kysely';
import pMap from 'p-map';
import type { Dependencies } from '../../dependencies.js';
import { catchUnavailable } from '../../gateway/agency-gateway.js';
import { splitIntoBatches } from '../../utils/split-into-batches.js';
import { deleteUnlinkedBills } from '../bills/repository.js';
import { refreshBills } from '../bills/service.js';
import { deleteUnownedFines } from '../fines/repository.js';
import { refreshFines } from '../fines/service.js';
import { refreshIdentityRecords, type IdentityRecordSource } from '../identity/identity-records.js';
import { LICENCE_SOURCE } from '../licences/service.js';
import { TENANCY_SOURCE } from '../tenancy/service.js';
import { refreshVehicles } from '../vehicles/service.js';
import { VISA_SOURCE } from '../visas/service.js';
import { createSingleUserRange, matchUserRange, type UserRange } from './user-ranges.js';

const KEYS_PER_CALL = 100;
const MAX_CONCURRENT_CALLS_PER_AGENCY = 4;
const IDENTITY_SOURCES = [VISA_SOURCE, TENANCY_SOURCE, LICENCE_SOURCE];

/** A failed batch is logged and keeps its stored records, so that it blocks no other batch. */
async function refreshInBatches<Key>(
  { logger }: Dependencies,
  keys: Key[],
  refreshBatch: (batch: Key[]) => Promise<unknown>,
): Promise<void> {
  const logFailure = (error: unknown): void => logger.error({ err: error }, 'refresh batch failed');
  await pMap(
    splitIntoBatches(keys, KEYS_PER_CALL),
    (batch) => refreshBatch(batch).catch(logFailure),
    { concurrency: MAX_CONCURRENT_CALLS_PER_AGENCY },
  );
}

async function refreshAccountRecords(dependencies: Dependencies, users: UserRange): Promise<void> {
  const accounts = await dependencies.database
    .selectFrom('linkedAccounts')
    .select(['provider', 'accountNumber'])
    .where(matchUserRange(users))
    .execute();
  await refreshInBatches(dependencies, accounts, async (batch) => {
    await refreshBills(dependencies, batch);
    // The refresh restores the bills of an account that was unlinked during its gateway call.
    await deleteUnlinkedBills(dependencies.database, batch);
  });
}

async function refreshVehicleRecords(dependencies: Dependencies, users: UserRange): Promise<void> {
  const vehicles = await dependencies.database
    .selectFrom('vehicles')
    .select(['agencyReference', 'emirate', 'plate'])
    .where(matchUserRange(users))
    .execute();
  await refreshInBatches(dependencies, vehicles, async (batch) => {
    await refreshVehicles(dependencies, batch);
    await refreshFines(dependencies, batch);
    // The refresh restores the fines of a vehicle that was removed during its gateway call.
    await deleteUnownedFines(dependencies.database, batch);
  });
}

async function refreshSubjectRecords(
  dependencies: Dependencies,
  users: UserRange,
  source: IdentityRecordSource,
): Promise<void> {
  const verifiedUsers = await dependencies.database
    .selectFrom('users')
    .select('subjectId')
    .where(matchUserRange(users, 'id'))
    .where('subjectId', 'is not', null)
    .$narrowType<{ subjectId: NotNull }>()
    .execute();
  const subjectIds = verifiedUsers.map(({ subjectId }) => subjectId);
  await refreshInBatches(dependencies, subjectIds, (batch) =>
    catchUnavailable(refreshIdentityRecords(dependencies, source, batch)),
  );
}

/** In parallel, so that slow agencies cannot add up to more than the app's timeout. */
export async function refreshUserIdentityRecords(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const users = createSingleUserRange(userId);
  await Promise.all(
    IDENTITY_SOURCES.map((source) => refreshSubjectRecords(dependencies, users, source)),
  );
}

/** Refreshes every agency record of `users` that has a deadline. An outage keeps the stored ones. */
export async function refreshRecords(dependencies: Dependencies, users: UserRange): Promise<void> {
  await refreshAccountRecords(dependencies, users);
  await refreshVehicleRecords(dependencies, users);
  for (const source of IDENTITY_SOURCES) {
    await refreshSubjectRecords(dependencies, users, source);
  }
}
