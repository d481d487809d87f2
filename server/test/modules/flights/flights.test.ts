import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { delayFlight } from '../../../dev/simulator/airports/flights.js';
import { insertRows } from '../../../src/database/batches.js';
import { flightStatusChanged, listFlights } from '../../../src/modules/flights/gateway.js';
import { DAY_MS } from '../../../src/utils/time.js';
import { deliverEvent, runEventJob } from '../../support/gateway-events.js';
import { registerPhone } from '../../support/push.js';
import { startReplica } from '../../support/replica.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
let testCount = 0;

// Each test has its own days, so that it meets no flight that another test changed.
beforeEach(async () => {
  testCount += 1;
  server.clock.advance(testCount * 3 * DAY_MS);
  await server.app.publicData.invalidate(listFlights);
});

async function searchDepartures(query: string, client = server.guest) {
  const url = `/flights?direction=departure&query=${encodeURIComponent(query)}`;
  return (await client.get(url)).body.items;
}

async function followFlight(flightNumber: string, client = server.guest, language = 'en') {
  const phone = await registerPhone(client, language);
  const { body: flight } = await client.put(`${phone.url}/flights/${flightNumber}`);
  return { phone, flight };
}

describe('board', () => {
  it.each([
    ['ek 001', ['EK1']],
    ['EK-١٥', ['EK15']],
    ['LONDON', ['EK1', 'EK15']],
    ['قاهره', ['EK923']],
    ['jfk', ['EK201']],
    ['%', []],
  ])('finds %s', async (query, expectedNumbers) => {
    const numbers = (await searchDepartures(query)).map((flight) => flight.number);

    expect(new Set(numbers)).toEqual(new Set(expectedNumbers));
  });

  it('lists a flight that just left beside its next occurrence, and no later one', async () => {
    expect(await searchDepartures('EK201')).toMatchObject([
      { status: 'departed' },
      { status: expect.stringMatching(/scheduled|delayed/) },
    ]);
  });

  it('shows a status change on the cached board of every replica', async () => {
    const replica = await startReplica(server);
    const [flight] = await searchDepartures('EK15');
    await searchDepartures('EK15', replica.guest);

    await deliverEvent(server, flightStatusChanged, { ...flight, status: 'cancelled' });
    await replica.app.jobs.runOnce('sync-public-data-versions');

    expect((await searchDepartures('EK15'))[0].status).toBe('cancelled');
    expect((await searchDepartures('EK15', replica.guest))[0].status).toBe('cancelled');
  });
});

describe('following', () => {
  it("follows tomorrow's occurrence once today's has left", async () => {
    const [, nextOccurrence] = await searchDepartures('EK201');

    expect((await followFlight('ek%200201')).flight).toEqual(nextOccurrence);
  });

  it('rejects an unknown flight number', async () => {
    const { flight: problem } = await followFlight('ZZ999');

    expect(problem).toMatchObject({ status: 422, code: 'flight_not_found' });
  });

  it('answers 404 for an unregistered push token', async () => {
    expect((await server.guest.put(`/push/${randomUUID()}/flights/EK1`)).status).toBe(404);
  });

  it("tells each guest the new time in the phone's language", async () => {
    const { phone, flight } = await followFlight('EK15');
    const { phone: arabicPhone } = await followFlight('EK15', server.guest, 'ar');
    const estimated = flight.scheduled.replace('T10:50', 'T12:05');

    await deliverEvent(server, flightStatusChanged, { ...flight, status: 'delayed', estimated });

    expect(await phone.pollMessages()).toMatchObject([
      { title: 'Flight EK15 is delayed', body: 'To London. Expected at 4:05 PM.' },
    ]);
    expect(await arabicPhone.pollMessages()).toMatchObject([
      { body: 'إلى لندن. الموعد المتوقع 4:05 م.' },
    ]);
  });

  it('sends one push for each change, and none for a repeated status', async () => {
    const { phone, flight } = await followFlight('EK15');

    for (const status of ['boarding', 'boarding', 'departed']) {
      await deliverEvent(server, flightStatusChanged, { ...flight, status });
    }

    expect(await phone.pollMessages()).toMatchObject([
      { title: 'Flight EK15 is boarding' },
      { title: 'Flight EK15 has departed' },
    ]);
  });

  it('gives a user who follows on two phones one inbox row', async () => {
    const user = await server.signIn();
    await followFlight('EK15', user);
    await followFlight('EK15', await server.signIn(user.identifier));

    delayFlight(server.simulator, 'EK15');
    await runEventJob(server);

    expect((await user.get('/notifications')).body.items).toMatchObject([{ kind: 'flight' }]);
  });

  it('sends nothing after an unfollow', async () => {
    const { phone, flight } = await followFlight('EK15');
    await server.guest.delete(`${phone.url}/flights/ek015`);

    await deliverEvent(server, flightStatusChanged, { ...flight, status: 'boarding' });

    expect(await phone.pollMessages()).toEqual([]);
  });

  it('ends with the flight', async () => {
    const { phone, flight } = await followFlight('EK15');
    expect((await server.guest.get(`${phone.url}/flights`)).body.items).toHaveLength(1);

    await deliverEvent(server, flightStatusChanged, { ...flight, status: 'departed' });

    expect((await server.guest.get(`${phone.url}/flights`)).body.items).toEqual([]);
  });

  it("does not carry over to the next day's flight when no final status arrives", async () => {
    const { phone } = await followFlight('EK15');
    server.clock.advance(DAY_MS);

    delayFlight(server.simulator, 'EK15');
    await runEventJob(server);

    expect(await phone.pollMessages()).toEqual([]);
    expect((await server.guest.get(`${phone.url}/flights`)).body.items).toEqual([]);
  });

  it('queues one event for 10,000 followers in fewer than 30 statements', async () => {
    const { database, clock, app } = server;
    const [flight] = await searchDepartures('EK923');
    const tokens = Array.from({ length: 10_000 }, () => randomUUID());
    const expiresAt = new Date(flight.scheduled);
    const follow = { flightNumber: 'EK923', scheduled: expiresAt, lastState: '', expiresAt };
    await insertRows(
      database,
      'pushTokens',
      tokens.map((token) => ({ token, language: 'en', expiresAt })),
    );
    await insertRows(
      database,
      'flightFollowers',
      tokens.map((token) => ({ ...follow, token })),
    );
    const transformResult = vi.fn(async ({ result }) => result);
    const transaction = database.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult,
    });

    await app.gatewayEvents.dispatchEvent(
      { transaction, now: clock.now(), pushSender: app.dependencies.pushSender },
      { cursor: '1', type: flightStatusChanged.type, payload: flight },
    );

    const messages = await database
      .selectFrom('pushMessages')
      .select('token')
      .where('recordId', '=', 'departure:EK923')
      .execute();
    expect(messages).toHaveLength(10_000);
    expect(transformResult.mock.calls.length).toBeLessThan(30);
  });
});
