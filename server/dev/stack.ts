import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { buildApp } from '../src/app.js';
import { loadConfig, type AppConfig } from '../src/config.js';
import { createDatabase } from '../src/database/database.js';
import { createHttpAgencyGateway } from '../src/gateway/http-agency-gateway.js';
import { createLogger } from '../src/logger.js';
import { createHttpPaymentGateway } from '../src/modules/payments/payment-gateway.js';
import { queuePushSender } from '../src/modules/push/queue.js';
import { systemClock, type Clock } from '../src/utils/time.js';
import { DevConfig } from './config.js';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from './databases.js';
import { createFakeCodeSender } from './fake-code-sender.js';
import { createFlightDelayPlugin } from './flight-delay-plugin.js';
import { previewCorsPlugin } from './preview-cors.js';
import { startSimulator, type RunningSimulator } from './simulator/start-simulator.js';

/** The API, wired to a simulator. The API does not listen yet and its jobs are not started. */
export interface DevStack extends RunningSimulator {
  app: FastifyInstance;
  config: DevConfig;
}

interface StackOptions {
  config: DevConfig;
  logger?: FastifyBaseLogger;
}

export function createDevStack(
  runningSimulator: RunningSimulator,
  { config, logger = createLogger(config.LOG_LEVEL) }: StackOptions,
): DevStack {
  const { simulator, simulatorUrl } = runningSimulator;
  const { clock } = simulator;
  const database = createDatabase(config.DATABASE_URL);
  const agencyGateway = createHttpAgencyGateway({
    url: simulatorUrl,
    apiKey: 'development',
    timeoutMs: config.GATEWAY_TIMEOUT_MS,
    clock,
    logger,
  });
  const dependencies = {
    config,
    clock,
    logger,
    database,
    agencyGateway,
    paymentGateway: createHttpPaymentGateway(agencyGateway),
    codeSenders: {
      email: createFakeCodeSender('email', simulator),
      sms: createFakeCodeSender('sms', simulator),
    },
    pushSender: queuePushSender,
  };
  const app = buildApp(dependencies, [previewCorsPlugin, createFlightDelayPlugin(simulator)]);

  async function close(): Promise<void> {
    // The simulator closes first, which ends the gateway calls that a fault keeps open.
    await runningSimulator.close();
    await app.close();
    await Promise.all([agencyGateway.close(), database.destroy()]);
  }
  return { app, config, simulator, simulatorUrl, close };
}

interface TemporaryStackOptions {
  config?: Partial<AppConfig>;
  clock?: Clock;
  logger?: FastifyBaseLogger;
}

/** Creates a stack with its own simulator and database. `close` drops that database. */
export async function createTemporaryStack({
  config: configOverrides,
  clock = systemClock,
  logger,
}: TemporaryStackOptions = {}): Promise<DevStack> {
  const devConfig = loadConfig(DevConfig);
  const databaseUrl = createTemporaryDatabaseUrl(devConfig.DATABASE_URL);
  await prepareDatabase(databaseUrl);
  const config = { ...devConfig, ...configOverrides, DATABASE_URL: databaseUrl };
  const stack = createDevStack(await startSimulator({ clock }), { config, logger });

  async function close(): Promise<void> {
    await stack.close();
    await dropDatabase(databaseUrl);
  }
  return { ...stack, close };
}
