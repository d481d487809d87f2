import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../src/utils/time.js';
import { startReplica } from '../../support/replica.js';
import { createApiClient, startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

it('rejects a request without a token', async () => {
  expect((await server.guest.get('/me')).body).toMatchObject({ status: 401, code: 'unauthorized' });
});

it('rejects an unknown token', async () => {
  expect((await createApiClient(server.app, 'unknown').get('/me')).status).toBe(401);
});

it('rejects the token on the request after sign-out', async () => {
  const user = await server.signIn();

  await user.delete('/auth/session');

  expect((await user.get('/me')).status).toBe(401);
});

it('gives each of several concurrent requests the session of its own token', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const clients = [first, createApiClient(server.app, 'unknown'), second, first];

  const responses = await Promise.all(clients.map((client) => client.get('/me')));

  expect(responses.map(({ body }) => body.id ?? body.code)).toEqual([
    first.id,
    'unauthorized',
    second.id,
    first.id,
  ]);
});

it('rejects the token on another replica on the request after sign-out', async () => {
  const user = await server.signIn();
  const replicaClient = createApiClient((await startReplica(server)).app, user.token);
  await replicaClient.get('/me');

  await user.delete('/auth/session');

  expect((await replicaClient.get('/me')).status).toBe(401);
});

it('expires a session after 30 idle days', async () => {
  const user = await server.signIn();

  server.clock.advance(30 * DAY_MS);

  expect((await user.get('/me')).status).toBe(401);
});

it('expires a session in regular use after 180 days', async () => {
  const user = await server.signIn();
  const statuses = [];

  for (let dayCount = 20; dayCount <= 180; dayCount += 20) {
    server.clock.advance(20 * DAY_MS);
    statuses.push((await user.get('/me')).status);
  }

  expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 200, 200, 401]);
});

describe('signed-in devices', () => {
  async function signInTwice() {
    const phone = await server.signIn();
    server.clock.advance(1);
    const tablet = await server.signIn(phone.identifier);
    const [tabletSession] = (await tablet.get('/me/sessions')).body.items;
    return { phone, tablet, tabletSessionId: tabletSession.id };
  }

  it('lists the current session before a more recent one', async () => {
    const { phone, tabletSessionId } = await signInTwice();

    expect((await phone.get('/me/sessions')).body.items).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, id: tabletSessionId },
    ]);
  });

  it('omits an expired session', async () => {
    const { identifier } = await server.signIn();
    server.clock.advance(30 * DAY_MS);
    const user = await server.signIn(identifier);

    expect((await user.get('/me/sessions')).body.items).toHaveLength(1);
  });

  it('rejects the next request of a device that was signed out', async () => {
    const { phone, tablet, tabletSessionId } = await signInTwice();

    await phone.delete(`/me/sessions/${tabletSessionId}`);

    expect((await tablet.get('/me')).status).toBe(401);
  });

  it("answers 404 for another user's session and keeps it", async () => {
    const { tablet, tabletSessionId } = await signInTwice();
    const otherUser = await server.signIn();

    const response = await otherUser.delete(`/me/sessions/${tabletSessionId}`);

    expect(response.status).toBe(404);
    expect((await tablet.get('/me')).status).toBe(200);
  });

  it("ends only the user's other sessions", async () => {
    const { phone, tablet } = await signInTwice();
    const otherUser = await server.signIn();

    await phone.delete('/me/sessions');

    expect((await tablet.get('/me')).status).toBe(401);
    expect((await phone.get('/me')).status).toBe(200);
    expect((await otherUser.get('/me')).status).toBe(200);
  });
});
