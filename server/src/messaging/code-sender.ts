export type Channel = 'email' | 'sms';

export interface Contact {
  channel: Channel;
  /** A normalized email address or an E.164 number. */
  recipient: string;
}

export interface OutgoingMessage {
  recipient: string;
  subject: string;
  /** Plain text. */
  text: string;
  /** The one-time code inside `text`. A security notice has none. */
  code?: string;
}

export interface CodeSender {
  sendMessage(message: OutgoingMessage): Promise<void>;
}

export type CodeSenders = Record<Channel, CodeSender>;
