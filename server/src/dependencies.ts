import type { FastifyBaseLogger } from 'fastify';
import type { AppConfig } from './config.js';
import type { Database } from './database/database.js';
import type { AgencyGateway } from './gateway/agency-gateway.js';
import type { CodeSenders } from './messaging/code-sender.js';
import type { PaymentGateway } from './modules/payments/payment-gateway.js';
import type { PushSender } from './modules/push/push-sender.js';
import type { Clock } from './utils/time.js';

/** Everything that an entry point supplies to `buildApp`. */
export interface Dependencies {
  config: AppConfig;
  clock: Clock;
  logger: FastifyBaseLogger;
  database: Database;
  agencyGateway: AgencyGateway;
  paymentGateway: PaymentGateway;
  codeSenders: CodeSenders;
  pushSender: PushSender;
}

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
}
