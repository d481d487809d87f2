import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '../../../src/utils/time.js';
import { createUniqueEmail, startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();
const WRONG_CODE = '0000000';

async function requestCode(
  user: TestUser,
  identifier = createUniqueEmail(),
  recipient = identifier,
) {
  const { requestId } = (await user.post('/me/contact/code', { identifier })).body;
  return { identifier, requestId, code: server.listMessages(recipient).at(-1).code };
}

function verifyCode(user: TestUser, { requestId, code }) {
  return user.post('/me/contact/verify', { requestId, code });
}

function verifyInParallel(user: TestUser, verification, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(user, verification)));
}

describe('PATCH /me', () => {
  it('saves a name without its outer spaces', async () => {
    const user = await server.signIn();

    await user.patch('/me', { fullName: '  نور حداد ' });

    expect((await user.get('/me')).body.fullName).toBe('نور حداد');
  });

  it('removes the name when it is blank', async () => {
    const user = await server.signIn();
    await user.patch('/me', { fullName: 'Noor' });

    expect((await user.patch('/me', { fullName: ' ' })).body.fullName).toBeNull();
  });

  it('keeps the name when only the language changes', async () => {
    const user = await server.signIn();
    await user.patch('/me', { fullName: 'Noor' });

    const response = await user.patch('/me', { language: 'ar' });

    expect(response.body).toMatchObject({ fullName: 'Noor', language: 'ar' });
  });

  it('ignores the fields that need a code or the gateway', async () => {
    const user = await server.signIn();

    const response = await user.patch('/me', { email: createUniqueEmail(), isNational: true });

    expect(response.body).toMatchObject({ email: user.identifier, isNational: false });
  });

  it.each([
    ['a name of 101 characters', { fullName: 'n'.repeat(101) }],
    ['an unknown language', { language: 'fr' }],
  ])('rejects %s', async (_title, body) => {
    const user = await server.signIn();

    expect((await user.patch('/me', body)).body.code).toBe('validation_failed');
  });
});

describe('a contact change', () => {
  it('check 9: keeps the old mobile after a wrong code and saves the new one after the right code', async () => {
    const user = await server.signIn('+971501110001');
    const request = await requestCode(user, '٠٥٠ ١١١ ٠٠٠٢', '+971501110002');

    await verifyCode(user, { ...request, code: WRONG_CODE });
    expect((await user.get('/me')).body.mobile).toBe('+971501110001');

    expect((await verifyCode(user, request)).body.mobile).toBe('+971501110002');
  });

  it('moves sign-in from the old address to the new one', async () => {
    const user = await server.signIn();
    const request = await requestCode(user);

    await verifyCode(user, request);

    expect((await server.signIn(request.identifier)).id).toBe(user.id);
    expect((await server.signIn(user.identifier)).id).not.toBe(user.id);
  });

  it('refuses the value that the user already has', async () => {
    const user = await server.signIn();
    const identifier = user.identifier.toUpperCase();

    const response = await user.post('/me/contact/code', { identifier });

    expect(response.body.code).toBe('contact_unchanged');
  });

  it("refuses another account's value only after the right code", async () => {
    const user = await server.signIn();
    const request = await requestCode(user, (await server.signIn()).identifier);

    const wrongCodeResponse = await verifyCode(user, { ...request, code: WRONG_CODE });
    const rightCodeResponse = await verifyCode(user, request);

    expect(wrongCodeResponse.body.code).toBe('code_incorrect');
    expect(rightCodeResponse.body).toMatchObject({ status: 409, code: 'contact_in_use' });
  });

  it("is announced to the previous address in the user's language", async () => {
    const user = await server.signIn();
    await user.patch('/me', { language: 'ar' });

    await verifyCode(user, await requestCode(user));

    expect(server.listMessages(user.identifier).at(-1).text).toContain('بريد إلكتروني جديد');
  });

  it('is announced by email when it adds a first mobile number', async () => {
    const user = await server.signIn();

    await verifyCode(user, await requestCode(user, '+971501110003'));

    expect(server.listMessages(user.identifier).at(-1).text).toContain('a new mobile number');
  });

  it('is saved when its announcement cannot be delivered', async () => {
    const user = await server.signIn('+971501110004');
    const request = await requestCode(user);
    server.simulator.faults.set('sms', { mode: 'unavailable' });

    expect((await verifyCode(user, request)).body.email).toBe(request.identifier);
  });
});

describe('a contact code', () => {
  it('does not work for another user', async () => {
    const request = await requestCode(await server.signIn());

    expect((await verifyCode(await server.signIn(), request)).body.code).toBe('code_expired');
  });

  it('does not work for sign-in', async () => {
    const request = await requestCode(await server.signIn());

    expect((await server.guest.post('/auth/verify', request)).body.code).toBe('code_expired');
  });

  it('is sent once for parallel requests, and works', async () => {
    const user = await server.signIn();
    const identifier = createUniqueEmail();

    const responses = await Promise.all(
      [1, 2].map(() => user.post('/me/contact/code', { identifier })),
    );

    const messages = server.listMessages(identifier);
    expect(messages).toHaveLength(1);
    const verification = { requestId: responses[1].body.requestId, code: messages[0].code };
    expect((await verifyCode(user, verification)).status).toBe(200);
  });

  it('works once among parallel verifications', async () => {
    const user = await server.signIn();

    const responses = await verifyInParallel(user, await requestCode(user), 8);

    expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
  });

  it('is compared with at most 5 of 20 parallel wrong codes', async () => {
    const user = await server.signIn();
    const { requestId } = await requestCode(user);

    const responses = await verifyInParallel(user, { requestId, code: WRONG_CODE }, 20);

    expect(responses.filter(({ body }) => body.code === 'code_locked')).toHaveLength(16);
  });

  it('is locked after 4 wrong codes, a resend and 1 wrong code', async () => {
    const user = await server.signIn();
    const { identifier, requestId } = await requestCode(user);
    await verifyInParallel(user, { requestId, code: WRONG_CODE }, 4);
    server.clock.advance(30 * SECOND_MS);
    const secondRequest = await requestCode(user, identifier);
    await verifyCode(user, { ...secondRequest, code: WRONG_CODE });

    const response = await verifyCode(user, secondRequest);

    expect(response.body).toMatchObject({
      code: 'code_locked',
      params: { retryAfterSeconds: 900 },
    });
  });
});
