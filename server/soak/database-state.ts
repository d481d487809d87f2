import { setTimeout } from 'node:timers/promises';
import type { Database } from '../src/database/database.js';
import type { DatabaseState } from './violations.js';

const SNAPSHOT_INTERVAL_MS = 25;
const RECONCILIATION_TIMEOUT_MS = 60_000;

async function listPendingPaymentIds(database: Database): Promise<string[]> {
  const query = database.selectFrom('payments').select('id').where('status', '=', 'pending');
  return (await query.execute()).map((payment) => payment.id);
}

/** Each snapshot is one consistent read, so its payments were all pending at the same instant. */
export async function watchPendingPayments(
  database: Database,
  isRunning: () => boolean,
  onSnapshot: (paymentIds: string[]) => void,
): Promise<void> {
  while (isRunning()) {
    onSnapshot(await listPendingPaymentIds(database));
    await setTimeout(SNAPSHOT_INTERVAL_MS);
  }
}

/** Also resolves on timeout, after which the payments still pending count as violations. */
export async function waitForReconciliation(database: Database): Promise<void> {
  const timeout = AbortSignal.timeout(RECONCILIATION_TIMEOUT_MS);
  while (!timeout.aborted && (await listPendingPaymentIds(database)).length > 0) {
    await setTimeout(SNAPSHOT_INTERVAL_MS);
  }
}

export async function readDatabaseState(database: Database): Promise<DatabaseState> {
  return {
    payments: await database.selectFrom('payments').selectAll().execute(),
    items: await database.selectFrom('paymentItems').selectAll().execute(),
    locks: await database.selectFrom('debtLocks').selectAll().execute(),
    bills: await database.selectFrom('bills').selectAll().execute(),
  };
}
