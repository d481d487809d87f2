import type { Database } from '../../database/database.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { normalizeVisaNumber } from '../../input/file-numbers.js';
import { lockUser } from '../profile/repository.js';
import { findVisaApplication } from './gateway.js';
import type { TrackedVisaApplication, VisaApplication } from './schemas.js';

export const MAX_TRACKED_APPLICATIONS = 20;

/** Most recently tracked first. */
export async function listTrackedApplications(
  database: Database,
  userId: string,
): Promise<TrackedVisaApplication[]> {
  const rows = await database
    .selectFrom('trackedVisaApplications')
    .select(['number', 'trackedAt'])
    .where('userId', '=', userId)
    .orderBy('trackedAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, trackedAt: row.trackedAt.toISOString() }));
}

/** Returns the application, and subscribes the user to its status changes. */
export async function trackApplication(
  { agencyGateway, database, clock }: Dependencies,
  userId: string,
  typedNumber: string,
): Promise<VisaApplication> {
  const number = normalizeVisaNumber(typedNumber);
  const { application } = await agencyGateway.call(findVisaApplication, { number });
  if (!application) {
    throw new ApiError('not_found', `No visa application has number ${number}`);
  }

  const trackedAt = clock.now();
  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insertInto('trackedVisaApplications')
      .values({ userId, number, trackedAt })
      .onDuplicateKeyUpdate({ trackedAt })
      .execute();
    const trackedApplications = await listTrackedApplications(transaction, userId);
    const evictedApplication = trackedApplications[MAX_TRACKED_APPLICATIONS];
    if (evictedApplication) {
      await transaction
        .deleteFrom('trackedVisaApplications')
        .where('userId', '=', userId)
        .where('number', '=', evictedApplication.number)
        .execute();
    }
  });
  return application;
}
