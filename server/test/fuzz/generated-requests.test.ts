import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { getTestUserId, seedTestLogins } from '../../dev/seed-test-logins.js';
import { TEST_LOGINS, type TestLogin } from '../../dev/test-logins.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createApiClient, startTestServer } from '../support/test-server.js';
import { generateValues } from './arbitraries.js';
import { createKnownValueLoader } from './known-values.js';
import { buildRequest, OPERATIONS, type Operation } from './operations.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const CASES_PER_LOGIN = Number(process.env.FUZZ_CASES ?? 8);
/** Keeps the requests below the rate limits that count by the minute. */
const REQUEST_INTERVAL_MS = 1100;

const server = await startTestServer();
await seedTestLogins(server);
await server.app.jobs.runOnce('sync-places');

// The clock restarts with each test, so the windows of earlier tests would not end.
beforeEach(async () => {
  await server.database.deleteFrom('rateLimits').execute();
});

async function signInAs(login: TestLogin) {
  const id = getTestUserId(login);
  const token = await createSession(server.app.dependencies, id);
  return { ...createApiClient(server.app, token), id, identifier: login.email, token };
}

/** Deletions come last, and that of the account after the others. */
function getOrder({ method, path }: Operation) {
  return method === 'DELETE' ? 1 + Number(path === '/me') : 0;
}

// The simulator has no fault, so a 503 also means that the input broke something.
// startTestServer checks each response against its schema.
it.each(OPERATIONS.toSorted((first, second) => getOrder(first) - getOrder(second)))(
  'answers generated requests for $method $path without a server error',
  async (operation) => {
    const failedRequests: string[] = [];
    for (const [loginIndex, login] of Object.values(TEST_LOGINS).entries()) {
      const user = await signInAs(login);
      const headers = { authorization: `Bearer ${user.token}` };
      const knownValues = await Promise.all(
        operation.fields.map(createKnownValueLoader(server, user, operation.path)),
      );
      const cases = fc.sample(generateValues(operation, knownValues), {
        seed: 10 * SEED + loginIndex,
        numRuns: operation.fields.length > 0 ? CASES_PER_LOGIN : 1,
      });

      for (const values of cases) {
        server.clock.advance(REQUEST_INTERVAL_MS);
        const request = buildRequest(operation, values);
        const { statusCode } = await server.app.inject({ ...request, headers });
        if (statusCode >= 500) {
          failedRequests.push(`${statusCode} ${JSON.stringify(request)}`);
        }
      }
    }

    expect(failedRequests).toEqual([]);
  },
);
