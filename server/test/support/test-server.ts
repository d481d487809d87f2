import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { afterAll, afterEach, expect } from 'vitest';
import { createTemporaryStack } from '../../dev/stack.js';
import type { AppConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { collectContractViolations } from './response-validation.js';
import { TestClock } from './test-clock.js';

export function createApiClient(app: FastifyInstance, token?: string) {
  async function sendRequest(method: InjectOptions['method'], url: string, payload?: object) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({ method, url, payload, headers });
    const body = response.body ? response.json() : undefined;
    return { status: response.statusCode, headers: response.headers, body };
  }
  return {
    get: (url: string) => sendRequest('GET', url),
    post: (url: string, payload?: object) => sendRequest('POST', url, payload),
    put: (url: string, payload?: object) => sendRequest('PUT', url, payload),
    patch: (url: string, payload?: object) => sendRequest('PATCH', url, payload),
    delete: (url: string) => sendRequest('DELETE', url),
  };
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/**
 * Starts one test file's API, simulator and database. Jobs run only through `app.jobs.runOnce`.
 * The clock and the faults are reset after each test.
 */
export async function startTestServer(config: Partial<AppConfig> = {}) {
  const clock = new TestClock();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const stack = await createTemporaryStack({ config, clock, logger });
  const { app, simulator } = stack;
  const contractViolations = collectContractViolations(app);
  await app.ready();

  afterEach(() => {
    clock.setTime();
    simulator.faults.clear();
    const errorLog = logLines.filter((line) => line.includes('request failed')).join('');
    expect(contractViolations.splice(0), errorLog).toEqual([]);
  });
  afterAll(() => stack.close());

  const guest = createApiClient(app);

  function listMessages(recipient: string) {
    return simulator.messages.filter((message) => message.recipient === recipient);
  }

  /** Signs in with a normalized email address or mobile number, by default a new one. */
  async function signIn(identifier = createUniqueEmail()) {
    const { requestId } = (await guest.post('/auth/code', { identifier })).body;
    const { code } = listMessages(identifier).at(-1);
    const { token, user } = (await guest.post('/auth/verify', { requestId, code })).body;
    return { ...createApiClient(app, token), id: user.id as string, identifier, token };
  }

  const { database } = app.dependencies;
  return { ...stack, clock, database, logLines, guest, listMessages, signIn };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;
