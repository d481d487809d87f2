import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { loadConfig, ProductionConfig } from './config.js';
import { createDatabase } from './database/database.js';
import { createHttpAgencyGateway } from './gateway/http-agency-gateway.js';
import { createLogger } from './logger.js';
import { createSmsCodeSender } from './messaging/sms-code-sender.js';
import { createSmtpCodeSender } from './messaging/smtp-code-sender.js';
import { createHttpPaymentGateway } from './modules/payments/payment-gateway.js';
import { queuePushSender } from './modules/push/queue.js';
import { exitWithError } from './utils/exit-with-error.js';
import { systemClock } from './utils/time.js';

/** Time that a request has to record its result after the gateway's last possible response. */
const SHUTDOWN_MARGIN_MS = 5000;

/** With the default of 511, the kernel resets a burst of connections before they can get a 503. */
const LISTEN_BACKLOG = 4096;

async function startServer(): Promise<void> {
  const config = loadConfig(ProductionConfig);
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_TIMEOUT_MS);
  const agencyGateway = createHttpAgencyGateway({
    url: config.GATEWAY_URL,
    apiKey: config.GATEWAY_API_KEY,
    timeoutMs: config.GATEWAY_TIMEOUT_MS,
    clock: systemClock,
    logger,
  });
  const app = buildApp({
    config,
    clock: systemClock,
    logger,
    database,
    agencyGateway,
    paymentGateway: createHttpPaymentGateway(agencyGateway),
    codeSenders: {
      email: createSmtpCodeSender(config.SMTP_URL, config.MAIL_FROM),
      sms: createSmsCodeSender(agencyGateway),
    },
    pushSender: queuePushSender,
  });

  closeWithGrace({ delay: config.GATEWAY_TIMEOUT_MS + SHUTDOWN_MARGIN_MS }, async (reason) => {
    logger[reason.err ? 'error' : 'info'](reason, 'shutting down');
    await app.close();
    await Promise.all([agencyGateway.close(), database.destroy()]);
  });

  await app.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });
  app.jobs.start();
}

await startServer().catch(exitWithError);
