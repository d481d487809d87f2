import { parseArgs } from 'node:util';
import { exitWithError } from '../src/utils/exit-with-error.js';
import { MINUTE_MS, SECOND_MS } from '../src/utils/time.js';
import { runOverload } from './run-overload.js';
import { runSoak } from './run-soak.js';

const CHARGES_PER_KILL = 250;
const TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_PRINTED_VIOLATIONS = 10;

async function runSoakCommand(): Promise<void> {
  const { seed, payments, overload } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      payments: { type: 'string', default: '10000' },
      overload: { type: 'boolean' },
    },
  }).values;
  if (overload) {
    process.exitCode = (await runOverload()) ? 0 : 1;
    return;
  }

  const paymentCount = Number(payments);
  if (!Number.isInteger(paymentCount) || paymentCount < 1) {
    throw new Error(`--payments must be a positive integer, not ${payments}`);
  }

  const controller = new AbortController();
  const abortRun = (reason: string): void => controller.abort(new Error(`Stopped by ${reason}`));
  process.once('SIGINT', abortRun).once('SIGTERM', abortRun);
  setTimeout(abortRun, TIMEOUT_MS, `the timeout of ${TIMEOUT_MS} ms`).unref();

  console.log(`Making ${paymentCount} payments with seed ${seed}`);
  const { violations, ...figures } = await runSoak({
    seed,
    paymentCount,
    chargesPerKill: CHARGES_PER_KILL,
    signal: controller.signal,
  });

  console.log({ ...figures, durationSeconds: Math.round(performance.now() / SECOND_MS) });
  for (const [rule, subjects] of Object.entries(violations)) {
    console.log(
      [`${rule}: ${subjects.length}`, ...subjects.slice(0, MAX_PRINTED_VIOLATIONS)].join('\n  '),
    );
  }
  process.exitCode = Object.values(violations).flat().length > 0 ? 1 : 0;
}

await runSoakCommand().catch(exitWithError);
