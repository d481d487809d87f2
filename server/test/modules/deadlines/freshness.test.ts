import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { issueFine } from '../../../dev/simulator/police/fines.js';
import {
  appendBills,
  findProviderAccount,
  saveProviderAccount,
} from '../../../dev/simulator/providers/accounts.js';
import { findVehicle, getVehicleTable } from '../../../dev/simulator/transport/vehicles.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';
import { iterateUnprocessedUsers } from '../../../src/modules/deadlines/user-ranges.js';
import { IDENTITY_RECORD_TABLES } from '../../../src/modules/identity/identity-records.js';
import { formatPlateKey } from '../../../src/modules/vehicles/plates.js';
import { AGENCY_IDS } from '../../../src/schemas/agencies.js';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time.js';
import { createUserWithDeadline, listDeadlines, resetDailyJobs } from '../../support/deadlines.js';
import { runEventJob } from '../../support/gateway-events.js';
import { signInVerified } from '../../support/identity.js';
import { payBillElsewhere } from '../../support/payments.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';
import { createUserWithVehicle } from '../../support/vehicles.js';

const server = await startTestServer();
const { simulator, database, clock } = server;
const { dependencies } = server.app;

beforeEach(async () => {
  await database.deleteFrom('users').execute();
  await resetDailyJobs(server);
});
afterEach(() => vi.restoreAllMocks());

function runRefreshJobAfter(durationMs: number) {
  clock.advance(durationMs);
  return server.app.jobs.runOnce('refresh-deadline-records');
}

async function listDeadlineTypes(user: TestUser) {
  const { items } = (await user.get('/deadlines')).body;
  return items.map((item) => item.deadlineType);
}

it('lists a fine as soon as its event arrives', async () => {
  const { user, vehicle } = await createUserWithVehicle(server);
  issueFine(simulator, vehicle, 30_000);

  await runEventJob(server);

  expect(await listDeadlines(user, 'fine')).toHaveLength(1);
});

it('lists the deadlines of an ID as soon as it is verified', async () => {
  const user = await signInVerified(server, TEST_LOGINS.national);

  expect(await listDeadlineTypes(user)).toEqual(['licence', 'visa', 'tenancy']);
});

it("lists the other agencies' deadlines of an ID that is verified during an outage", async () => {
  simulator.faults.set('economy', { mode: 'unavailable' });

  const user = await signInVerified(server, TEST_LOGINS.national);

  expect(await listDeadlineTypes(user)).toEqual(['visa', 'tenancy']);
});

describe('the daily refresh', () => {
  it('finds the identity records that are not stored yet', async () => {
    const user = await signInVerified(server, TEST_LOGINS.national);
    for (const table of IDENTITY_RECORD_TABLES) {
      await database.deleteFrom(table).execute();
    }

    await runRefreshJobAfter(DAY_MS);

    expect(await listDeadlineTypes(user)).toEqual(['licence', 'visa', 'tenancy']);
  });

  it('replaces a bill that was paid elsewhere with the next one', async () => {
    const { user, record: bill } = await createUserWithDeadline(server, 'bill', 10);
    payBillElsewhere(server, bill);
    const nextBill = { amountDueFils: 100, dueDate: '2027-04-25' };
    saveProviderAccount(simulator, appendBills(findProviderAccount(simulator, bill), [nextBill]));

    await runRefreshJobAfter(DAY_MS);

    expect(await listDeadlines(user, 'bill')).toMatchObject([{ dueDate: '2027-04-25' }]);
  });

  it('finds a fine whose event was missed', async () => {
    const { user, vehicle } = await createUserWithVehicle(server);
    issueFine(simulator, vehicle, 30_000);

    await runRefreshJobAfter(DAY_MS);

    expect(await listDeadlines(user, 'fine')).toHaveLength(1);
  });

  it('finds that a vehicle was renewed elsewhere', async () => {
    const { user, vehicle } = await createUserWithVehicle(server);
    const renewedVehicle = { ...findVehicle(simulator, vehicle), expiry: '2028-04-04' };
    getVehicleTable(simulator).set(formatPlateKey(vehicle), renewedVehicle);

    await runRefreshJobAfter(DAY_MS);

    expect(await listDeadlines(user, 'vehicle')).toMatchObject([{ dueDate: '2028-04-04' }]);
  });

  it.each(['bill', 'fine', 'vehicle', 'visa', 'tenancy', 'licence'] as const)(
    'keeps a %s during an outage',
    async (deadlineType) => {
      const { user } = await createUserWithDeadline(server, deadlineType, 10);
      for (const agency of AGENCY_IDS) {
        simulator.faults.set(agency, { mode: 'unavailable' });
      }

      await runRefreshJobAfter(DAY_MS);

      expect(await listDeadlines(user, deadlineType)).toHaveLength(1);
    },
  );

  it('calls no agency on a second run of the same day', async () => {
    await createUserWithVehicle(server);
    await runRefreshJobAfter(DAY_MS);
    const callSpy = vi.spyOn(dependencies.agencyGateway, 'call');

    await runRefreshJobAfter(HOUR_MS);

    expect(callSpy).not.toHaveBeenCalled();
  });
});

describe('with 700 verified users', () => {
  const userIds = Array.from({ length: 700 }, () => randomUUID()).sort();

  beforeEach(async () => {
    const columns = { language: 'en', createdAt: clock.now(), lastActiveAt: clock.now() } as const;
    const users = userIds.map((id) => ({ ...columns, id, subjectId: id }));
    await database.insertInto('users').values(users).execute();
  });

  it('makes one call per agency for each 100 users', async () => {
    const callSpy = vi.spyOn(dependencies.agencyGateway, 'call');

    await runRefreshJobAfter(DAY_MS);

    const visaCalls = callSpy.mock.calls.filter(([{ agency }]) => agency === 'residency');
    expect(visaCalls).toHaveLength(7);
  });

  it('has at most 4 calls in flight', async () => {
    const { call } = dependencies.agencyGateway;
    let inFlightCount = 0;
    let maxInFlightCount = 0;
    vi.spyOn(dependencies.agencyGateway, 'call').mockImplementation((operation, request) => {
      inFlightCount += 1;
      maxInFlightCount = Math.max(maxInFlightCount, inFlightCount);
      return call(operation, request).finally(() => (inFlightCount -= 1));
    });

    await runRefreshJobAfter(DAY_MS);

    expect(maxInFlightCount).toBe(4);
  });

  it('resumes at the range that an interrupted run did not finish', async () => {
    const interruptedRun = iterateUnprocessedUsers(dependencies, 'test-job');
    await interruptedRun.next();
    await interruptedRun.next();

    const { value: range } = await iterateUnprocessedUsers(dependencies, 'test-job').next();

    expect(range).toEqual({ firstId: userIds[500], lastId: userIds[699] });
  });
});
