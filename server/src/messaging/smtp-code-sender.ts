import { createTransport } from 'nodemailer';
import type { CodeSender } from './code-sender.js';

/** Shorter than the app's 15 s request timeout; nodemailer's defaults are minutes. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpCodeSender(smtpUrl: string, from: string): CodeSender {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    async sendMessage({ recipient, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: recipient }, subject, text });
    },
  };
}
