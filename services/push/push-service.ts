import type { Schema } from '@/types/api';

export type PushMessage = Schema<'PushMessage'>;

export type PushMessageHandler = (message: PushMessage) => void;

export interface PushService {
  /** Ties `token` to the current session and language. A repeat with the same values is free. */
  register(token: string): Promise<void>;
  /** Follows the flight's next occurrence. */
  follow(flightNumber: string): Promise<void>;
  /** Receives each message that arrives while the app is open. Returns the unsubscribe function. */
  onMessage(handler: PushMessageHandler): () => void;
  /** Delivers the messages that are waiting for this phone. */
  fetchMessages(): Promise<void>;
}
