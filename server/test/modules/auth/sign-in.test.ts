import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/time.js';
import { createUniqueEmail, startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const { guest, clock } = server;
const WRONG_CODE = '0000000';

async function requestCode(identifier = createUniqueEmail(), recipient = identifier) {
  const { requestId } = (await guest.post('/auth/code', { identifier })).body;
  return { identifier, requestId, code: server.listMessages(recipient).at(-1).code };
}

function verifyCode({ requestId, code }) {
  return guest.post('/auth/verify', { requestId, code });
}

function sendWrongCodes(requestId: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode({ requestId, code: WRONG_CODE })),
  );
}

describe('POST /auth/code', () => {
  it('returns an expiry in 10 minutes and a resend time in 30 seconds', async () => {
    const response = await guest.post('/auth/code', { identifier: createUniqueEmail() });

    expect(response.body).toMatchObject({
      expiresAt: '2027-03-15T06:10:00.000Z',
      resendAt: '2027-03-15T06:00:30.000Z',
    });
  });

  it('writes the message in the requested language', async () => {
    const identifier = createUniqueEmail();

    await guest.post('/auth/code', { identifier, language: 'ar' });

    expect(server.listMessages(identifier)[0].text).toMatch(/^رمز التحقق من ليوان: \d{6}\n/);
  });

  it('sends one message for parallel requests, and returns its requestId to both', async () => {
    const identifier = createUniqueEmail();

    const responses = await Promise.all([1, 2].map(() => guest.post('/auth/code', { identifier })));

    const messages = server.listMessages(identifier);
    expect(messages).toHaveLength(1);
    expect(responses[1].body).toEqual(responses[0].body);
    expect((await verifyCode({ ...responses[1].body, code: messages[0].code })).status).toBe(200);
  });

  it('refuses the eleventh code for an identifier within an hour', async () => {
    const identifier = createUniqueEmail();
    for (let codeCount = 0; codeCount < 10; codeCount++) {
      await requestCode(identifier);
      clock.advance(MINUTE_MS);
    }

    const response = await guest.post('/auth/code', { identifier });

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(response.headers['retry-after']).toBe('3000');
  });

  it('allows an immediate retry after a failed delivery', async () => {
    const identifier = createUniqueEmail();
    const emailSender = server.app.dependencies.codeSenders.email;
    vi.spyOn(emailSender, 'sendMessage').mockRejectedValueOnce(new Error('connection refused'));
    const failedResponse = await guest.post('/auth/code', { identifier });

    await guest.post('/auth/code', { identifier });

    expect(failedResponse.body.code).toBe('code_delivery_failed');
    expect(server.listMessages(identifier)).toHaveLength(1);
  });
});

describe('POST /auth/verify', () => {
  it('creates the user on a first sign-in', async () => {
    const response = await verifyCode(await requestCode('050 765 4321', '+971507654321'));

    expect(response.body.user).toMatchObject({ mobile: '+971507654321', email: null });
  });

  it('signs in to one account for each spelling of an email address', async () => {
    const user = await server.signIn('user@example.com');

    const response = await verifyCode(await requestCode(' User@Example.com ', 'user@example.com'));

    expect(response.body.user.id).toBe(user.id);
  });

  it('keeps addresses that differ by an accent in separate accounts', async () => {
    const firstUser = await server.signIn('josé@example.com');
    const secondUser = await server.signIn('jose@example.com');

    expect(secondUser.id).not.toBe(firstUser.id);
  });

  it('accepts a code in Arabic-Indic digits', async () => {
    const { requestId, code } = await requestCode();
    const arabicCode = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

    expect((await verifyCode({ requestId, code: arabicCode })).status).toBe(200);
  });

  it('rejects a code after 10 minutes', async () => {
    const request = await requestCode();
    clock.advance(10 * MINUTE_MS);

    expect((await verifyCode(request)).body.code).toBe('code_expired');
  });

  it('rejects the previous code after a resend', async () => {
    const firstRequest = await requestCode();
    clock.advance(30 * SECOND_MS);
    await requestCode(firstRequest.identifier);

    expect((await verifyCode(firstRequest)).body.code).toBe('code_expired');
  });

  it('creates one session for parallel verifications of the right code', async () => {
    const request = await requestCode();

    const responses = await Promise.all(Array.from({ length: 8 }, () => verifyCode(request)));

    expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
  });

  it('compares at most 5 of 20 parallel wrong codes', async () => {
    const responses = await sendWrongCodes((await requestCode()).requestId, 20);

    const errorCodes = responses.map((response) => response.body.code);
    expect(errorCodes.filter((code) => code === 'code_incorrect')).toHaveLength(4);
    expect(errorCodes.filter((code) => code === 'code_locked')).toHaveLength(16);
  });

  it('locks out the right code after 4 wrong codes, a resend and 1 wrong code', async () => {
    const { identifier, requestId } = await requestCode();
    await sendWrongCodes(requestId, 4);
    clock.advance(30 * SECOND_MS);
    const secondRequest = await requestCode(identifier);
    await sendWrongCodes(secondRequest.requestId, 1);

    const response = await verifyCode(secondRequest);

    expect(response.body).toMatchObject({ status: 429, code: 'code_locked' });
    expect(response.headers['retry-after']).toBe('900');
  });

  it('ends the lock after 15 minutes', async () => {
    const { identifier, requestId } = await requestCode();
    await sendWrongCodes(requestId, 5);
    clock.advance(15 * MINUTE_MS);

    expect((await verifyCode(await requestCode(identifier))).status).toBe(200);
  });

  it('keeps existing sessions while the identifier is locked', async () => {
    const user = await server.signIn();

    await sendWrongCodes((await requestCode(user.identifier)).requestId, 5);

    expect((await user.get('/me')).status).toBe(200);
  });
});
