import type { Database } from '../../database/database.js';
import type { PushMessage } from './schemas.js';

export interface OutgoingMessage extends Omit<PushMessage, 'id'> {
  token: string;
  /** A personal message reaches only this session. Null for public content. */
  sessionId: string | null;
}

export interface PushSender {
  /** Must deliver nothing unless `transaction` commits. */
  sendMessages(transaction: Database, messages: OutgoingMessage[], now: Date): Promise<void>;
}
