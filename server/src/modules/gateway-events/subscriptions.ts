import type { Static, TObject } from 'typebox';
import { parseEventPayload, type GatewayEventType } from '../../gateway/event.js';
import type { NotificationScope } from '../notifications/create-notifications.js';
import type { GatewayEvent } from './gateway.js';

/** Its transaction also advances the cursor. */
export type EventScope = NotificationScope;

/** It can run again after a rollback, so it must have no effect outside `scope.transaction`. */
export type EventHandler<Payload> = (scope: EventScope, payload: Payload) => Promise<void>;

export class EventSubscriptions {
  private readonly subscriptions: { type: string; handleEvent: EventHandler<unknown> }[] = [];

  subscribe<Payload extends TObject>(
    eventType: GatewayEventType<Payload>,
    handler: EventHandler<Static<Payload>>,
  ): void {
    this.subscriptions.push({
      type: eventType.type,
      handleEvent: async (scope, payload) => {
        const result = parseEventPayload(eventType, payload);
        if ('errorText' in result) {
          throw new Error(result.errorText);
        }
        await handler(scope, result.payload);
      },
    });
  }

  /** Rejects when the event's type is unknown, its payload is invalid or a handler fails. */
  async dispatchEvent(scope: EventScope, event: GatewayEvent): Promise<void> {
    const subscriptions = this.subscriptions.filter(({ type }) => type === event.type);
    if (subscriptions.length === 0) {
      throw new Error(`No handler subscribes to type ${event.type}`);
    }
    for (const { handleEvent } of subscriptions) {
      await handleEvent(scope, event.payload);
    }
  }
}
