import type { Static, TObject } from 'typebox';
import { parseEventPayload, type GatewayEventType } from '../../src/gateway/event.js';
import type { GatewayEvent } from '../../src/modules/gateway-events/gateway.js';
import type { StateTable } from './state-table.js';

const PAGE_SIZE = 100;

/** The status changes of every agency. An event's cursor is its position, starting at 1. */
export class EventLog {
  private readonly listeners: ((event: GatewayEvent) => void)[] = [];

  constructor(private readonly table: StateTable<GatewayEvent>) {}

  /** Lets an agency apply each valid event of `eventType` to its own records. */
  onPublish<Payload extends TObject>(
    eventType: GatewayEventType<Payload>,
    applyEvent: (payload: Static<Payload>) => void,
  ): void {
    this.listeners.push((event) => {
      const result = event.type === eventType.type && parseEventPayload(eventType, event.payload);
      if (result && 'payload' in result) {
        applyEvent(result.payload);
      }
    });
  }

  publish<Payload extends TObject>(
    eventType: GatewayEventType<Payload>,
    payload: NoInfer<Static<Payload>>,
  ): GatewayEvent {
    return this.publishUnchecked(eventType.type, payload);
  }

  /** Accepts an unknown `type` or an invalid `payload`, as a faulty gateway could send. */
  publishUnchecked(type: string, payload: unknown): GatewayEvent {
    const event = { cursor: String(this.table.size + 1), type, payload };
    this.table.set(event.cursor, event);
    for (const listener of this.listeners) {
      listener(structuredClone(event));
    }
    return event;
  }

  listEventsAfter(cursor = '0'): GatewayEvent[] {
    return this.table.listRows().slice(Number(cursor), Number(cursor) + PAGE_SIZE);
  }
}
