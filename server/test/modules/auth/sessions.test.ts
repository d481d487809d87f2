import { expect, it } from 'vitest';
import { DAY_MS } from '../../../src/utils/time.js';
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
