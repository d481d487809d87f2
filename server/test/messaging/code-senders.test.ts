import { expect, it } from 'vitest';
import { createSmsCodeSender } from '../../src/messaging/sms-code-sender.js';
import { createSmtpCodeSender } from '../../src/messaging/smtp-code-sender.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const { emails, smtpUrl } = await startSmtpServer();
const { codeSenders, agencyGateway } = server.app.dependencies;
codeSenders.email = createSmtpCodeSender(smtpUrl, 'Liwan <no-reply@example.com>');
codeSenders.sms = createSmsCodeSender(agencyGateway);

it('delivers a working sign-in code through the SMTP client', async () => {
  const { body } = await server.guest.post('/auth/code', {
    identifier: 'noor@example.com',
    language: 'ar',
  });

  const [email] = emails;
  const [code] = email.text.match(/\d{6}/);
  expect(email).toMatchObject({
    to: [{ address: 'noor@example.com' }],
    subject: 'رمز التحقق من ليوان',
  });
  expect((await server.guest.post('/auth/verify', { ...body, code })).status).toBe(200);
});

it("delivers a working sign-in code through the gateway's SMS route", async () => {
  const user = await server.signIn('+971501112222');

  expect((await user.get('/me')).body.mobile).toBe('+971501112222');
});

it('answers code_delivery_failed while the SMS service is unavailable', async () => {
  server.simulator.faults.set('sms', { mode: 'unavailable' });

  const response = await server.guest.post('/auth/code', { identifier: '0501113333' });

  expect(response.body).toMatchObject({ status: 503, code: 'code_delivery_failed' });
});
