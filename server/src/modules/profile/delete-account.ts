import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ROUTE_RATE_LIMIT_NAMES } from '../../plugins/rate-limits.js';
import { deleteUserCodes } from '../auth/delete-codes.js';
import { deleteUnlinkedBills } from '../bills/repository.js';
import { deleteUnownedFines } from '../fines/repository.js';
import { listLinkedAccounts } from '../linked-accounts/repository.js';
import { anonymizePayments } from '../payments/anonymize-payments.js';
import { deleteRateLimits } from '../rate-limits/service.js';
import { listUserVehicles } from '../vehicles/repository.js';
import { getUser, lockUser } from './repository.js';

async function deletePersonalRows(dependencies: Dependencies, userId: string): Promise<void> {
  const { database: transaction } = dependencies;
  // Every insert that references the user waits for this lock, and then fails its foreign key.
  await lockUser(transaction, userId);
  const { email, mobile } = await getUser(transaction, userId);
  const linkedAccounts = await listLinkedAccounts(transaction, userId);
  const vehicles = await listUserVehicles(transaction, userId);

  await anonymizePayments(transaction, userId);
  // This cascades to the user's own tables. The tables below have no foreign key to users.
  await transaction.deleteFrom('users').where('id', '=', userId).execute();

  await deleteUnlinkedBills(transaction, linkedAccounts);
  await deleteUnownedFines(transaction, vehicles);
  const identifiers = [email, mobile].filter((identifier) => identifier !== null);
  await deleteUserCodes(dependencies, userId, identifiers);
  const rateLimitKeys = ROUTE_RATE_LIMIT_NAMES.map((name) => ({ name, subject: userId }));
  await deleteRateLimits(dependencies, rateLimitKeys);
}

export function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  return runTransaction(dependencies.database, (transaction) =>
    deletePersonalRows({ ...dependencies, database: transaction }, userId),
  );
}
