import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { POOL_SIZE } from '../../src/database/database.js';
import { HOUR_MS } from '../../src/utils/time.js';
import { startReplica } from '../support/replica.js';
import { createApiClient, createUniqueEmail, startTestServer } from '../support/test-server.js';

const server = await startTestServer();

it('shares a rate limit between two replicas', async () => {
  const user = await server.signIn();
  const clients = [user, createApiClient((await startReplica(server)).app, user.token)];

  const responses = await Promise.all(
    Array.from({ length: 70 }, (_, index) =>
      clients[index % 2].post('/linked-accounts', { provider: 'toll', accountNumber: '1' }),
    ),
  );

  expect(responses.filter(({ status }) => status !== 429)).toHaveLength(60);
});

it('locks sign-in after five wrong codes that two replicas received', async () => {
  const guests = [server.guest, (await startReplica(server)).guest];
  const identifier = createUniqueEmail();
  const { requestId } = (await server.guest.post('/auth/code', { identifier })).body;
  const { code } = server.listMessages(identifier).at(-1);
  const wrongCode = code === '000000' ? '000001' : '000000';

  await Promise.all(
    Array.from({ length: 5 }, (_, index) =>
      guests[index % 2].post('/auth/verify', { requestId, code: wrongCode }),
    ),
  );

  for (const guest of guests) {
    expect((await guest.post('/auth/verify', { requestId, code })).body.code).toBe('code_locked');
  }
});

describe('X-Forwarded-For, with a limit of one code per address', () => {
  const config = { CODES_PER_IP_PER_HOUR: 1, TRUSTED_PROXIES: '192.0.2.0/28, 192.0.2.100' };

  /** `inject` opens no socket, so the addresses are only labels. */
  async function requestCodes(app: FastifyInstance, remoteAddress: string, headerValues: string[]) {
    const statuses: number[] = [];
    for (const headerValue of headerValues) {
      const response = await app.inject({
        method: 'POST',
        url: '/auth/code',
        remoteAddress,
        headers: { 'x-forwarded-for': headerValue },
        payload: { identifier: createUniqueEmail() },
      });
      statuses.push(response.statusCode);
    }
    return statuses;
  }

  it('identifies the client behind a trusted proxy', async () => {
    const { app } = await startReplica(server, config);

    const statuses = await requestCodes(app, '192.0.2.1', [
      '203.0.113.1',
      '203.0.113.2',
      '203.0.113.1',
    ]);

    expect(statuses).toEqual([200, 200, 429]);
  });

  it('is ignored from any other address', async () => {
    const { app } = await startReplica(server, config);

    expect(await requestCodes(app, '192.0.2.50', ['203.0.113.3', '203.0.113.4'])).toEqual([
      200, 429,
    ]);
  });

  it('is ignored without TRUSTED_PROXIES', async () => {
    const { app } = await startReplica(server, { ...config, TRUSTED_PROXIES: undefined });

    expect(await requestCodes(app, '192.0.2.2', ['203.0.113.5', '203.0.113.6'])).toEqual([
      200, 429,
    ]);
  });

  it('does not trust the entries that the client sent to the proxy', async () => {
    const { app } = await startReplica(server, config);
    const headerValues = ['198.51.100.1, 203.0.113.7', '198.51.100.2, 203.0.113.7'];

    expect(await requestCodes(app, '192.0.2.100', headerValues)).toEqual([200, 429]);
  });
});

it('completes more concurrent cluster jobs than the pool has connections', async () => {
  const { app } = await startReplica(server);
  const names = Array.from({ length: 2 * POOL_SIZE }, (_, index) => `test-job-${index}`);
  let completedCount = 0;
  async function run() {
    await sql`SELECT 1`.execute(server.database);
    completedCount++;
  }
  names.forEach((name) => app.jobs.add({ name, scope: 'cluster', intervalMs: HOUR_MS, run }));

  await Promise.all(names.map((name) => app.jobs.runOnce(name)));

  expect(completedCount).toBe(names.length);
});
