import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSimulator } from '../../dev/simulator/start-simulator.js';
import { createDevStack } from '../../dev/stack.js';
import type { AppConfig } from '../../src/config.js';
import { POOL_SIZE } from '../../src/database/database.js';
import { MAX_CONCURRENT_CALLS_PER_AGENCY } from '../../src/gateway/circuit-breakers.js';
import { findAccount } from '../../src/modules/linked-accounts/gateway.js';
import { chargePayment } from '../../src/modules/payments/gateway.js';
import { HOUR_MS } from '../../src/utils/time.js';
import { createHttpClient } from '../support/http-client.js';
import { createImage, uploadPhoto } from '../support/submissions.js';
import { createApiClient, startTestServer } from '../support/test-server.js';
import { createDonationRequest } from './donations.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const REQUESTS_PER_USER = 50;
const OVERLOAD_RESPONSE = {
  status: 503,
  headers: { 'retry-after': '2' },
  body: { code: 'service_unavailable' },
};

const server = await startTestServer();

/** Gateway calls outlast the test, so a request that waits behind a hanging one fails the test. */
async function startStack(config: Partial<AppConfig> = {}) {
  const stack = createDevStack(await startSimulator({ clock: server.clock }), {
    config: { ...server.config, LOG_LEVEL: 'silent', GATEWAY_TIMEOUT_MS: HOUR_MS, ...config },
  });
  onTestFinished(() => stack.close());
  const url = await stack.app.listen({ host: '127.0.0.1', port: 0 });
  const signIn = async () => createApiClient(stack.app, (await server.signIn()).token);

  /** Sends the headers of a POST, and never its body. */
  async function startUpload(path: string, headers: Record<string, string | number>) {
    const request = createRequest(url + path, { method: 'POST', headers });
    onTestFinished(() => void request.destroy());
    const status = new Promise((resolve) => {
      request.on('response', (response) => resolve(response.statusCode)).on('error', resolve);
    });
    request.flushHeaders();
    await once(stack.app.server, 'request');
    return { status, abort: () => request.destroy() };
  }
  return { ...stack, guest: createHttpClient(url), signIn, startUpload };
}

function createJsonHeaders(byteCount = 100) {
  return { 'content-type': 'application/json', 'content-length': byteCount };
}

async function createPhotoHeaders(byteCount: number) {
  const authorization = `Bearer ${(await server.signIn()).token}`;
  return { authorization, 'content-type': 'image/jpeg', 'content-length': byteCount };
}

describe('a hanging agency', () => {
  async function saturateTollAgency() {
    const { simulator, signIn } = await startStack();
    simulator.faults.set('toll', { mode: 'timeout' });
    for (let count = 0; count < MAX_CONCURRENT_CALLS_PER_AGENCY; count += REQUESTS_PER_USER) {
      const user = await signIn();
      for (let index = 0; index < REQUESTS_PER_USER; index++) {
        void user.post('/linked-accounts', { provider: 'toll', accountNumber: '1' });
      }
    }
    await expect
      .poll(() => simulator.getCallCount(findAccount))
      .toBe(MAX_CONCURRENT_CALLS_PER_AGENCY);
    return signIn();
  }

  it('holds up no request to another agency', async () => {
    const user = await saturateTollAgency();

    const response = await user.post('/linked-accounts', {
      provider: 'customs',
      accountNumber: '1',
    });

    expect(response.body.code).toBe('account_not_found');
  });

  it('gets no call above its concurrency limit', async () => {
    const user = await saturateTollAgency();

    const response = await user.post('/linked-accounts', { provider: 'toll', accountNumber: '1' });

    expect(response.body).toMatchObject({ code: 'agency_unavailable', agency: 'toll' });
  });

  it('holds no MySQL connection during a charge', async () => {
    const { simulator, signIn } = await startStack();
    const user = await signIn();
    simulator.faults.set('payments', { mode: 'timeout' });

    for (let index = 0; index < 2 * POOL_SIZE; index++) {
      void user.post('/payments', createDonationRequest());
    }

    await expect.poll(() => simulator.getCallCount(chargePayment)).toBe(2 * POOL_SIZE);
    expect((await user.get('/linked-accounts')).status).toBe(200);
  });

  it('leaves capacity to other routes while requests wait for its public data', async () => {
    const { simulator, guest } = await startStack({ MAX_CONCURRENT_REQUESTS: 4 });
    simulator.faults.set('municipality', { mode: 'timeout' });

    await Promise.race(Array.from({ length: 5 }, () => guest.get('/weather')));

    expect((await guest.get('/health')).status).toBe(200);
  });
});

describe('load shedding', () => {
  async function saturateReplica() {
    const { guest, startUpload } = await startStack({ MAX_CONCURRENT_REQUESTS: 2 });
    await startUpload('/auth/code', createJsonHeaders());
    return { guest, upload: await startUpload('/auth/verify', createJsonHeaders()) };
  }

  it('refuses a request above MAX_CONCURRENT_REQUESTS', async () => {
    const { guest } = await saturateReplica();

    expect(await guest.get('/weather')).toMatchObject(OVERLOAD_RESPONSE);
  });

  it('regains the capacity of an aborted request', async () => {
    const { guest, upload } = await saturateReplica();

    upload.abort();

    await expect.poll(async () => (await guest.get('/weather')).status).toBe(200);
  });

  it('refuses requests above MAX_EVENT_LOOP_DELAY_MS', async () => {
    const { guest } = await startStack({ MAX_EVENT_LOOP_DELAY_MS: 10 });
    const blockEventLoop = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 50);

    const timer = setInterval(blockEventLoop, 1);
    onTestFinished(() => clearInterval(timer));

    await expect.poll(() => guest.get('/unknown')).toMatchObject(OVERLOAD_RESPONSE);
  });

  it('refuses a second concurrent upload of 10 MB', async () => {
    const { startUpload } = await startStack();
    const headers = await createPhotoHeaders(MAX_PHOTO_BYTES);

    const uploads = await Promise.all(
      Array.from({ length: 2 }, () => startUpload('/photos', headers)),
    );

    expect(await Promise.race(uploads.map(({ status }) => status))).toBe(503);
  });
});

describe('input above the limits', () => {
  it('refuses a JSON body before receiving it', async () => {
    const { startUpload } = await startStack();

    const upload = await startUpload('/auth/code', createJsonHeaders(64 * 1024 + 1));

    expect(await upload.status).toBe(413);
  });

  it('refuses a photo before receiving it', async () => {
    const { startUpload } = await startStack();

    const upload = await startUpload('/photos', await createPhotoHeaders(100 * MAX_PHOTO_BYTES));

    expect(await upload.status).toBe(413);
  });

  it('refuses a progressive JPEG above 4 megapixels', async () => {
    const photo = await createImage(2001, 2000).jpeg({ progressive: true }).toBuffer();

    const response = await uploadPhoto(server, await server.signIn(), photo);

    expect(response.body.code).toBe('photo_too_large');
  });

  it('refuses a value that is nested 30,000 levels deep', async () => {
    const response = await server.app.inject({
      method: 'POST',
      url: '/auth/code',
      headers: { 'content-type': 'application/json' },
      payload: `{"identifier":${'['.repeat(30_000)}${']'.repeat(30_000)}}`,
    });

    expect(response.json().code).toBe('validation_failed');
  });
});
