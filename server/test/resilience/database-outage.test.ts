import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { startApiProcess } from '../../dev/api-process.js';
import { POOL_SIZE } from '../../src/database/database.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createHttpClient } from '../support/http-client.js';
import { listCharges } from '../support/payments.js';
import { startTestServer } from '../support/test-server.js';
import { createDonationRequest } from './donations.js';

const server = await startTestServer();
const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
const api = await startApiProcess(server, {
  variables: {
    DATABASE_URL: proxy.databaseUrl,
    DATABASE_TIMEOUT_MS: '1500',
    GATEWAY_TIMEOUT_MS: '1500',
    JOB_INTERVAL_MS: '200',
  },
});

afterEach(() => proxy.setMode('forward'));
afterAll(async () => {
  await api.stop('SIGKILL');
  await proxy.close();
});

async function signInOverHttp() {
  server.clock.setTime(new Date().toISOString());
  return createHttpClient(api.url, (await server.signIn()).token);
}

/** Pays and reads with more users than the pool has connections, until `stop` is called. */
function startLoad() {
  const statuses: number[] = [];
  const paymentIds: string[] = [];
  let isRunning = true;
  const workers = Array.from({ length: POOL_SIZE + 5 }, async () => {
    const user = await signInOverHttp();
    while (isRunning) {
      const request = createDonationRequest();
      paymentIds.push(request.id);
      statuses.push((await user.post('/payments', request)).status);
      statuses.push((await user.get('/linked-accounts')).status);
    }
  });

  async function waitForStatus(status: number) {
    const startIndex = statuses.length;
    await expect
      .poll(() => statuses.slice(startIndex).filter((value) => value === status).length)
      .toBeGreaterThan(POOL_SIZE);
  }

  async function stop() {
    isRunning = false;
    await Promise.all(workers);
    return { statuses, paymentIds };
  }
  return { waitForStatus, stop };
}

async function runLoadThroughOutage(mode: 'reset' | 'hang') {
  const load = startLoad();
  await load.waitForStatus(200);
  proxy.setMode(mode);
  await load.waitForStatus(503);
  proxy.setMode('forward');
  await load.waitForStatus(200);
  return load.stop();
}

async function listPaymentIds(paymentIds: string[], status: 'pending' | 'succeeded') {
  const payments = await server.database
    .selectFrom('payments')
    .select('id')
    .where('id', 'in', paymentIds)
    .where('status', '=', status)
    .execute();
  return payments.map(({ id }) => id).sort();
}

describe.each(['reset', 'hang'] as const)('when MySQL connections %s', (mode) => {
  it('answers every queued request with 503 and Retry-After', async () => {
    const user = await signInOverHttp();
    proxy.setMode(mode);

    const responses = await Promise.all(
      Array.from({ length: 5 * POOL_SIZE }, () => user.get('/linked-accounts')),
    );

    for (const response of responses) {
      expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '2' } });
    }
  });

  it('recovers under load without a restart or a 500', async () => {
    const { statuses } = await runLoadThroughOutage(mode);

    expect(statuses).not.toContain(500);
  });

  it('ends with one receipt for each charge', async () => {
    const { paymentIds } = await runLoadThroughOutage(mode);

    await expect.poll(() => listPaymentIds(paymentIds, 'pending')).toEqual([]);
    const chargedIds = listCharges(server, ...paymentIds).map(({ paymentId }) => paymentId);
    expect(await listPaymentIds(paymentIds, 'succeeded')).toEqual(chargedIds.sort());
  });
});
