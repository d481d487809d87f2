import type { FastifyInstance } from 'fastify';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Static, TObject } from 'typebox';
import { BATCH_SIZE } from '../../database/batches.js';
import { runTransaction } from '../../database/transaction.js';
import type { GatewayEventType } from '../../gateway/event.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../utils/time.js';
import type { EventHandler, EventScope } from './subscriptions.js';

/** Longer than a gateway outage, during which a trade name's payment stays pending. */
const DEFERRED_EVENT_RETENTION_MS = 7 * DAY_MS;

interface StatusSubscription<Payload extends TObject> {
  eventType: GatewayEventType<Payload>;
  getNumber: (payload: Static<Payload>) => string;
  /** A subquery that selects the agency's number of every stored record. */
  storedNumbers: Expression<unknown>;
  handleEvent: EventHandler<Static<Payload>>;
}

/**
 * A status event can arrive before the gateway response that gives its record a number is stored.
 * Each event is therefore queued, and handled in its original order once that record exists.
 */
export function subscribeToStatusEvents<Payload extends TObject>(
  { dependencies, gatewayEvents, jobs }: FastifyInstance,
  { eventType, getNumber, storedNumbers, handleEvent }: StatusSubscription<Payload>,
): void {
  const { database, clock, pushSender } = dependencies;
  const { type } = eventType;
  const isReady = sql<SqlBool>`type = ${type} AND number IN ${storedNumbers}`;

  async function handleReadyEvents(scope: EventScope, number: string): Promise<void> {
    const events = await scope.transaction
      .selectFrom('deferredStatusEvents')
      .select(['id', 'payloadJson'])
      .where(isReady)
      .where('number', '=', number)
      .orderBy('id')
      .forUpdate()
      .execute();
    for (const { id, payloadJson } of events) {
      await handleEvent(scope, JSON.parse(payloadJson) as Static<Payload>);
      await scope.transaction.deleteFrom('deferredStatusEvents').where('id', '=', id).execute();
    }
  }

  gatewayEvents.subscribe(eventType, async (scope, payload) => {
    const number = getNumber(payload);
    const expiresAt = addMilliseconds(scope.now, DEFERRED_EVENT_RETENTION_MS);
    await scope.transaction
      .insertInto('deferredStatusEvents')
      .values({ type, number, payloadJson: JSON.stringify(payload), expiresAt })
      .execute();
    await handleReadyEvents(scope, number);
  });

  jobs.add({
    name: `handle-deferred-events:${type}`,
    scope: 'cluster',
    intervalMs: MINUTE_MS,
    run: async () => {
      const records = await database
        .selectFrom('deferredStatusEvents')
        .select('number')
        .distinct()
        .where(isReady)
        .limit(BATCH_SIZE)
        .execute();
      for (const { number } of records) {
        await runTransaction(database, (transaction) =>
          handleReadyEvents({ transaction, now: clock.now(), pushSender }, number),
        );
      }
    },
  });
}
