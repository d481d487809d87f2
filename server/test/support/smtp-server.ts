import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

/** Starts an SMTP server on loopback that collects the emails it receives. */
export async function startSmtpServer() {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      emails.push(await PostalMime.parse(await buffer(stream)));
      acceptMessage();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return { emails, smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` };
}
