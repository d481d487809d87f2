import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startApiProcess } from '../../dev/api-process.js';
import { TEST_CARD_NUMBERS } from '../../dev/test-cards.js';
import { chargePayment } from '../../src/modules/payments/gateway.js';
import { createHttpClient } from '../support/http-client.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { createUniqueEmail, startTestServer } from '../support/test-server.js';
import { createDonationRequest } from './donations.js';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');
const PAYMENT_COUNT = 10;

const server = await startTestServer();
const { emails, smtpUrl } = await startSmtpServer();

beforeAll(async () => {
  // The server loads modules by file name, including the output of a deleted source file.
  await rm(join(SERVER_DIRECTORY, 'dist'), { recursive: true, force: true });
  // `npm run typecheck` checks the types, which takes most of a build's time.
  const tscArguments = ['--project', 'tsconfig.build.json', '--noCheck'];
  await promisify(execFile)(
    process.execPath,
    ['node_modules/typescript/bin/tsc', ...tscArguments],
    {
      cwd: SERVER_DIRECTORY,
    },
  );
});

async function startBuild(variables: Record<string, string> = {}) {
  const api = await startApiProcess(server, {
    nodeArguments: ['dist/server.js'],
    variables: { SMTP_URL: smtpUrl, ...variables },
  });
  onTestFinished(async () => {
    await api.stop('SIGKILL');
  });
  return api;
}

/** Resets every connection. Unlike a closed port, its port cannot go to another test's server. */
async function startResettingServer() {
  const listener = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return `127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

async function signInByEmail(apiUrl: string) {
  const guest = createHttpClient(apiUrl);
  const codeRequest = { identifier: createUniqueEmail(), language: 'en' };
  const { requestId } = (await guest.post('/auth/code', codeRequest)).body;
  const [code] = emails.at(-1).text.match(/\d{6}/);
  const { token } = (await guest.post('/auth/verify', { requestId, code })).body;
  return { ...createHttpClient(apiUrl, token), token };
}

/** Resolves when every charge has reached the gateway. */
async function startPayments(user: ReturnType<typeof createHttpClient>, cardNumber?: string) {
  const expectedCallCount = server.simulator.getCallCount(chargePayment) + PAYMENT_COUNT;
  const requests = Array.from({ length: PAYMENT_COUNT }, () => createDonationRequest(cardNumber));
  const responses = Promise.all(requests.map((request) => user.post('/payments', request)));
  await expect.poll(() => server.simulator.getCallCount(chargePayment)).toBe(expectedCallCount);
  return { responses };
}

it('signs in with an emailed code and pays', async () => {
  const user = await signInByEmail((await startBuild()).url);

  const response = await user.post('/payments', createDonationRequest());

  expect(response.body).toMatchObject({ status: 'succeeded', receiptNumber: expect.any(String) });
});

it('starts and serves while the gateway and SMTP are down', async () => {
  const address = await startResettingServer();
  const api = await startBuild({ GATEWAY_URL: `http://${address}`, SMTP_URL: `smtp://${address}` });
  const guest = createHttpClient(api.url);

  const codeResponse = await guest.post('/auth/code', { identifier: createUniqueEmail() });

  expect(codeResponse.body.code).toBe('code_delivery_failed');
  expect((await guest.get('/weather')).body.code).toBe('agency_unavailable');
  expect((await guest.get('/home')).status).toBe(200);
  expect((await guest.get('/health')).status).toBe(200);
});

describe('SIGTERM', () => {
  it('finishes the payments in progress and exits with code 0', async () => {
    const api = await startBuild();
    server.simulator.faults.set('payments', { mode: 'delay', delayMs: 1500 });
    const { responses } = await startPayments(await signInByEmail(api.url));

    expect(await api.stop()).toBe(0);

    const statuses = (await responses).map(({ body }) => body.status);
    expect(statuses).toEqual(Array(PAYMENT_COUNT).fill('succeeded'));
  });

  it('leaves the payments without a gateway response to the next process', async () => {
    const variables = { GATEWAY_TIMEOUT_MS: '2000' };
    const api = await startBuild(variables);
    const user = await signInByEmail(api.url);
    const { responses } = await startPayments(user, TEST_CARD_NUMBERS.responseTimesOut);

    await api.stop();
    const nextClient = createHttpClient((await startBuild(variables)).url, user.token);

    for (const { body: payment } of await responses) {
      expect(payment.status).toBe('pending');
      await expect
        .poll(async () => (await nextClient.get(`/payments/${payment.id}`)).body.status)
        .toBe('succeeded');
    }
  });

  it('exits with code 0 while a connection has never sent a request', async () => {
    const api = await startBuild();
    const { port, hostname } = new URL(api.url);
    await once(connect(Number(port), hostname).resume(), 'connect');
    // Connections are accepted in order, so this response proves that the first one is open.
    await createHttpClient(api.url).get('/health');

    expect(await api.stop()).toBe(0);
  });
});
