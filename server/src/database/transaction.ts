import { ExponentialBackoff, handleWhen, retry } from 'cockatiel';
import type { Database } from './database.js';
import { isDeadlockError } from './errors.js';

const deadlockRetryPolicy = retry(handleWhen(isDeadlockError), {
  maxAttempts: 5,
  backoff: new ExponentialBackoff({ initialDelay: 5, maxDelay: 200 }),
});

/** Repeats `callback` after a deadlock, so it must have no effect outside the transaction. */
export function runTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return deadlockRetryPolicy.execute(() => database.transaction().execute(callback));
}
