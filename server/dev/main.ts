import closeWithGrace from 'close-with-grace';
import { PinoPretty } from 'pino-pretty';
import { loadConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { exitWithError } from '../src/utils/exit-with-error.js';
import { systemClock } from '../src/utils/time.js';
import { DevConfig } from './config.js';
import { prepareDatabase } from './databases.js';
import { seedTestLogins } from './seed-test-logins.js';
import { startPublishingFlightProgress } from './simulator/airports/flight-progress.js';
import { openMysqlStateStorage } from './simulator/mysql-state-storage.js';
import type { RecordedMessage } from './simulator/simulator.js';
import { startSimulator } from './simulator/start-simulator.js';
import { createDevStack } from './stack.js';
import { TEST_LOGINS } from './test-logins.js';

function printMessage({ channel, recipient, code, text }: RecordedMessage): void {
  console.log(code ? `Code for ${recipient}: ${code}` : `${channel} to ${recipient}: ${text}`);
}

async function startDevServer(): Promise<void> {
  const config = loadConfig(DevConfig);
  await prepareDatabase(config.DATABASE_URL);
  const runningSimulator = await startSimulator({
    clock: systemClock,
    port: config.SIMULATOR_PORT,
    storage: await openMysqlStateStorage(config.DATABASE_URL),
    onMessage: printMessage,
  });
  const logger = createLogger(config.LOG_LEVEL, PinoPretty());
  const stack = createDevStack(runningSimulator, { config, logger });
  closeWithGrace({ onSecondSignal: () => undefined }, async ({ err: error }) => {
    if (error) {
      console.error(error);
    }
    await stack.close();
  });

  await seedTestLogins(stack);
  await stack.app.listen({ host: config.HOST, port: config.PORT });
  stack.app.jobs.start();
  startPublishingFlightProgress(stack.simulator);

  console.log(`API: http://localhost:${config.PORT}`);
  console.log(`Gateway simulator: ${stack.simulatorUrl}`);
  console.log(`Test login: ${TEST_LOGINS.resident.email} (its code is printed here when sent)`);
  // `npm run dev` starts Expo when it receives this message.
  process.send?.({ apiPort: config.PORT });
}

await startDevServer().catch(exitWithError);
