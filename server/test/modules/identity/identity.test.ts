import { describe, expect, it } from 'vitest';
import { createPerson, SAMPLE_PEOPLE } from '../../../dev/simulator/residency/people.js';
import { RESEND_DELAY_MS } from '../../../src/modules/auth/code-policy.js';
import { DAY_MS } from '../../../src/utils/time.js';
import { requestIdentityCode, signInVerified } from '../../support/identity.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const WRONG_CODE = '0';

async function startVerification(person = createPerson(server.simulator)) {
  const user = await server.signIn();
  return { user, person, verification: await requestIdentityCode(server, user, person) };
}

function listNotificationKinds(userId: string) {
  return server.database
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', userId)
    .execute();
}

describe('POST /me/identity/code', () => {
  it.each(['784-1990-4567890-4', ' 784 1990 4567890 4', '\u200f٧٨٤١٩٩٠٤٥٦٧٨٩٠٤'])(
    'accepts the ID typed as %s',
    async (nationalId) => {
      const { user, verification } = await startVerification({
        ...SAMPLE_PEOPLE.resident,
        nationalId,
      });

      expect((await user.post('/me/identity/verify', verification)).status).toBe(200);
    },
  );

  it.each([
    ['784-1990-4567890', 'national_id_invalid'],
    ['123-1990-4567890-4', 'national_id_invalid'],
    ['784-0000-0000000-0', 'national_id_not_found'],
  ])('rejects %s with %s', async (nationalId, code) => {
    const user = await server.signIn();

    const response = await user.post('/me/identity/code', { nationalId });

    expect(response.body).toMatchObject({ status: 422, code });
  });

  it("reveals only the last two digits of the holder's mobile number", async () => {
    const user = await server.signIn();
    const { nationalId, mobile } = createPerson(server.simulator);

    const { body } = await user.post('/me/identity/code', { nationalId });

    const { requestId, expiresAt, resendAt, ...personalFields } = body;
    expect(personalFields).toEqual({ maskedMobile: `05••••••${mobile.slice(-2)}` });
  });

  it('sends one message for a double tap', async () => {
    const user = await server.signIn();
    const { nationalId, mobile } = createPerson(server.simulator);

    await Promise.all([1, 2].map(() => user.post('/me/identity/code', { nationalId })));

    expect(server.listMessages(mobile)).toHaveLength(1);
  });

  it('neither stores nor logs the ID number', async () => {
    const { person } = await signInVerified(server);
    await startVerification(person);

    const users = await server.database.selectFrom('users').selectAll().execute();
    const codes = await server.database.selectFrom('verificationCodes').selectAll().execute();

    expect(JSON.stringify([users, codes, server.logLines])).not.toContain(person.nationalId);
  });
});

describe('POST /me/identity/verify', () => {
  it.each([true, false])('takes isNational %s from the gateway', async (isNational) => {
    const { user, verification } = await startVerification(
      createPerson(server.simulator, { isNational }),
    );

    const response = await user.post('/me/identity/verify', verification);

    expect(response.body).toMatchObject({ isIdentityVerified: true, isNational });
  });

  it('leaves the user unverified after a wrong code', async () => {
    const { user, verification } = await startVerification();

    const response = await user.post('/me/identity/verify', { ...verification, code: WRONG_CODE });

    expect(response.body.code).toBe('code_incorrect');
    expect((await user.get('/me')).body.isIdentityVerified).toBe(false);
  });

  it('locks after five wrong codes across a resend, even for the right code', async () => {
    const { user, person, verification } = await startVerification();
    for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
      await user.post('/me/identity/verify', { ...verification, code: WRONG_CODE });
    }
    server.clock.advance(RESEND_DELAY_MS);
    const resent = await requestIdentityCode(server, user, person);
    await user.post('/me/identity/verify', { ...resent, code: WRONG_CODE });

    expect((await user.post('/me/identity/verify', resent)).body.code).toBe('code_locked');
  });

  it('accepts a code once when verifications race', async () => {
    const { user, verification } = await startVerification();

    const responses = await Promise.all(
      [1, 2].map(() => user.post('/me/identity/verify', verification)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
  });

  it("rejects another user's code", async () => {
    const { verification } = await startVerification();
    const otherUser = await server.signIn();

    const response = await otherUser.post('/me/identity/verify', verification);

    expect(response.body.code).toBe('code_expired');
  });

  it('moves an ID from the account that had it', async () => {
    const person = createPerson(server.simulator, { isNational: true });
    const firstUser = await signInVerified(server, person);

    const secondUser = await signInVerified(server, person);

    expect((await secondUser.get('/me')).body.isIdentityVerified).toBe(true);
    expect((await firstUser.get('/me')).body).toMatchObject({
      isIdentityVerified: false,
      isNational: false,
    });
  });

  it('notifies the account that loses the ID', async () => {
    const firstUser = await signInVerified(server);

    await signInVerified(server, firstUser.person);

    expect(await listNotificationKinds(firstUser.id)).toEqual([{ kind: 'security' }]);
  });

  it('does not notify a user who verifies their own ID again', async () => {
    const user = await signInVerified(server);

    await user.post('/me/identity/verify', await requestIdentityCode(server, user, user.person));

    expect(await listNotificationKinds(user.id)).toEqual([]);
  });
});

it.each([
  [89, true],
  [90, false],
])('after %i unused days, isIdentityVerified is %s', async (dayCount, isIdentityVerified) => {
  const { identifier } = await signInVerified(server);
  server.clock.advance(dayCount * DAY_MS);

  const user = await server.signIn(identifier);

  expect((await user.get('/me')).body).toMatchObject({ isIdentityVerified });
});
