import { setTimeout } from 'node:timers/promises';
import type { CardCharge } from '../dev/simulator/payments/routes.js';
import { createTemporaryStack, type DevStack } from '../dev/stack.js';
import { groupBy } from '../src/utils/group-by.js';
import { ApiCluster } from './api-cluster.js';
import {
  watchPendingPayments,
  readDatabaseState,
  waitForReconciliation,
} from './database-state.js';
import { Disruptions, FAULT_MODES, MAX_DELAY_MS } from './disruptions.js';
import { findViolations } from './violations.js';
import { Workload } from './workload.js';

const WORKER_COUNT = 24;

interface SoakOptions {
  seed: string;
  /** The run goes on past this count until each payable type, each fault and a kill has occurred. */
  paymentCount: number;
  chargesPerKill: number;
  /** Ends the run with an error. */
  signal: AbortSignal;
}

interface SoakReport {
  totals: Record<string, number>;
  paymentsByStatus: Record<string, number>;
  itemsByKind: Record<string, number>;
  violations: Record<string, string[]>;
}

function countBy<Row>(rows: Row[], getKey: (row: Row) => string): Record<string, number> {
  return Object.fromEntries([...groupBy(rows, getKey)].map(([key, group]) => [key, group.length]));
}

async function runWorkload(
  stack: DevStack,
  cluster: ApiCluster,
  { seed, paymentCount, chargesPerKill, signal }: SoakOptions,
): Promise<SoakReport> {
  const { database } = stack.app.dependencies;
  const workload = new Workload(stack, cluster, seed);
  const disruptions = new Disruptions(stack.simulator, isRunning);
  const pendingSnapshots: string[][] = [];
  const errors: unknown[] = [];

  function isRunning(): boolean {
    const isComplete =
      workload.acceptedPaymentIds.size >= paymentCount &&
      workload.unpaidTypes.size === 0 &&
      disruptions.faultCount >= FAULT_MODES.length &&
      disruptions.killCount > 0;
    return !isComplete && !signal.aborted && errors.length === 0;
  }

  async function runWorker(): Promise<void> {
    while (isRunning()) {
      await workload.runNextScenario();
    }
  }

  const tasks = [
    ...Array.from({ length: WORKER_COUNT }, runWorker),
    disruptions.injectFaults(seed),
    disruptions.killReplicas(cluster, chargesPerKill),
    watchPendingPayments(database, isRunning, (paymentIds) => pendingSnapshots.push(paymentIds)),
  ];
  // Every task ends before an error is thrown, so that none starts a replica after the clean-up.
  await Promise.all(tasks.map((task) => task.catch((error) => errors.push(error))));
  if (errors.length > 0) {
    throw errors[0];
  }
  signal.throwIfAborted();

  // A charge that the simulator is still delaying must have had its effect.
  await setTimeout(MAX_DELAY_MS);
  await waitForReconciliation(database);

  const state = await readDatabaseState(database);
  const charges = stack.simulator.getTable<CardCharge>('card_charges').listRows();
  const { debts, reportedResults } = workload;
  const { errorLogLines } = cluster;
  return {
    totals: {
      paymentRequests: workload.paymentRequestCount,
      payments: state.payments.length,
      charges: charges.length,
      faults: disruptions.faultCount,
      kills: disruptions.killCount,
    },
    paymentsByStatus: countBy(state.payments, (payment) => payment.status),
    itemsByKind: countBy(state.items, (item) => item.kind),
    violations: findViolations({
      ...state,
      charges,
      debts,
      reportedResults,
      pendingSnapshots,
      errorLogLines,
    }),
  };
}

/** Runs on its own database, simulator and API processes, and removes them afterwards. */
export async function runSoak(options: SoakOptions): Promise<SoakReport> {
  const stack = await createTemporaryStack();
  const cluster = new ApiCluster(stack);
  try {
    await cluster.startMissingReplicas();
    return await runWorkload(stack, cluster, options);
  } finally {
    await cluster.stopReplicas();
    await stack.close();
  }
}
