import type { Database } from '../../database/database.js';
import { enqueueMessages, type OutgoingMessage } from './queue.js';

export interface PushSender {
  /** Must deliver nothing unless `transaction` commits. */
  sendMessages(transaction: Database, messages: OutgoingMessage[], now: Date): Promise<void>;
}

/** Phones poll the queue. A city that uses APNs or FCM replaces this implementation. */
export const pushSender: PushSender = { sendMessages: enqueueMessages };
