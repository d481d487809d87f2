import type { FastifyInstance } from 'fastify';
import type { Static, TObject, TSchema } from 'typebox';
import { getOperationTarget, type GatewayOperation } from '../../src/gateway/operation.js';
import type { Channel } from '../../src/messaging/code-sender.js';
import type { Credit, CreditResult } from '../../src/modules/payments/gateway.js';
import type { PaymentFailureCode, PaymentKind } from '../../src/modules/payments/schemas.js';
import type { GatewayTarget } from '../../src/schemas/agencies.js';
import { getCityDate } from '../../src/utils/city-date.js';
import type { Clock } from '../../src/utils/time.js';
import { EventLog } from './event-log.js';
import { replyWithFault, type Fault, type NO_RESPONSE } from './faults.js';
import { StateTable, type StateStorage } from './state-table.js';

export interface RecordedMessage {
  channel: Channel;
  recipient: string;
  text: string;
  code?: string;
}

/** An agency's side of one payment kind: it declines a credit, or returns how to apply it. */
export type CreditHandler = (
  credit: Credit,
) => { failureCode: PaymentFailureCode } | { applyCredit: () => CreditResult };

export interface SimulatorOptions {
  clock: Clock;
  storage?: StateStorage;
  onMessage?: (message: RecordedMessage) => void;
}

/** The state and mechanisms that the simulated agencies share. */
export class Simulator {
  readonly clock: Clock;
  readonly events: EventLog;
  readonly faults = new Map<GatewayTarget, Fault>();
  readonly creditHandlers = new Map<PaymentKind, CreditHandler>();
  readonly messages: RecordedMessage[] = [];
  private readonly callCountByPath = new Map<string, number>();
  private readonly tables = new Map<string, StateTable<unknown>>();

  constructor(
    private readonly server: FastifyInstance,
    private readonly options: SimulatorOptions,
  ) {
    this.clock = options.clock;
    this.events = new EventLog(this.getTable('gateway_events'));
  }

  /** Serves `operation`, subject to the fault set for its agency. */
  implementOperation<Request extends TObject, Response extends TSchema>(
    operation: GatewayOperation<Request, Response>,
    handleRequest: (request: Static<Request>) => NoInfer<Static<Response>> | typeof NO_RESPONSE,
  ): void {
    const { method, path } = operation;
    this.server.route({
      method,
      url: path,
      schema: method === 'GET' ? { querystring: operation.request } : { body: operation.request },
      handler: ({ query, body }, reply) => {
        this.callCountByPath.set(path, this.getCallCount(operation) + 1);
        const request = (method === 'GET' ? query : body) as Static<Request>;
        const fault = this.faults.get(getOperationTarget(operation, request)) ?? { mode: 'none' };
        return replyWithFault(reply, fault, async () => {
          const response = handleRequest(request);
          await this.options.storage?.flush();
          return response;
        });
      },
    });
  }

  /** Returns the table `name`, which the first call fills from `createFixtureRows`. */
  getTable<Row>(
    name: string,
    createFixtureRows: () => [key: string, row: Row][] = () => [],
  ): StateTable<Row> {
    if (!this.tables.has(name)) {
      this.tables.set(name, new StateTable(name, createFixtureRows(), this.options.storage));
    }
    return this.tables.get(name) as StateTable<Row>;
  }

  getToday(): string {
    return getCityDate(this.clock.now());
  }

  getCallCount(operation: { path: string }): number {
    return this.callCountByPath.get(operation.path) ?? 0;
  }

  recordMessage(message: RecordedMessage): void {
    this.messages.push(message);
    this.options.onMessage?.(message);
  }
}
