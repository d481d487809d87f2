import { describe, expect, it } from 'vitest';
import { getFineTable, issueFine } from '../../../dev/simulator/police/fines.js';
import { searchFines } from '../../../src/modules/fines/gateway.js';
import { getFineId, listFinesByIds, storeFines } from '../../../src/modules/fines/repository.js';
import { refreshFines } from '../../../src/modules/fines/service.js';
import { DAY_MS } from '../../../src/utils/time.js';
import { runEventJob } from '../../support/gateway-events.js';
import { createPaymentRequest, listCharges } from '../../support/payments.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';
import { createUserWithVehicle } from '../../support/vehicles.js';

const server = await startTestServer();
const { simulator, database, clock } = server;

async function createUserWithFine() {
  const owner = await createUserWithVehicle(server);
  const fine = issueFine(simulator, owner.vehicle, 30_000);
  await runEventJob(server);
  return { ...owner, fine };
}

function payFine(user: TestUser, fine, amountFils = fine.amountFils) {
  return user.post(
    '/payments',
    createPaymentRequest([{ kind: 'fine', refId: getFineId(fine), amountFils }]),
  );
}

function listStoredFines(...fines) {
  return listFinesByIds(database, fines.map(getFineId));
}

describe('GET /fines', () => {
  it.each(['k48213', 'K-48213', '48213 K', 'K ٤٨٢١٣'])(
    'finds the fines of plate %s, open first',
    async (plate) => {
      const user = await server.signIn();

      const response = await user.get(`/fines?plate=${encodeURIComponent(plate)}`);

      expect(response.body.items).toMatchObject([
        { plate: 'K 48213', status: 'open', amountFils: 30_000, date: '2027-02-25' },
        { plate: 'K 48213', status: 'paid' },
      ]);
    },
  );

  it("finds a licence's fines across plates, newest first", async () => {
    const user = await server.signIn();

    const { items } = (await user.get('/fines?licenceNumber=212-3456')).body;

    expect(items.map((fine) => fine.plate)).toEqual(['P 77120', '3 40918', 'P 77120']);
  });

  it.each([
    ['plate=M61234', true],
    ['plate=K48213&emirate=ajman', false],
    ['licenceNumber=1', false],
  ])('gives %s no fines and isRegistered %s', async (query, isRegistered) => {
    const user = await server.signIn();

    expect((await user.get(`/fines?${query}`)).body).toEqual({ items: [], isRegistered });
  });

  it.each([
    ['validation_failed', ''],
    ['validation_failed', 'plate=K1&licenceNumber=1'],
    ['plate_invalid', 'plate=KKK'],
    ['driving_licence_invalid', 'licenceNumber=abc'],
  ])('answers %s for query "%s"', async (code, query) => {
    const user = await server.signIn();

    expect((await user.get(`/fines?${query}`)).body.code).toBe(code);
  });

  it('requires sign-in', async () => {
    expect((await server.guest.get('/fines?plate=K48213')).status).toBe(401);
  });

  it('lists a fine issued through POST /control/fines', async () => {
    const user = await server.signIn();

    await fetch(`${server.simulatorUrl}/control/fines`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ plate: 'b-777', amountFils: 12_500 }),
    });

    const { items } = (await user.get('/fines?plate=B777')).body;
    expect(items).toMatchObject([{ plate: 'B 777', amountFils: 12_500, status: 'open' }]);
  });
});

describe('paying a fine', () => {
  it('marks the stored fine paid', async () => {
    const { user, fine } = await createUserWithFine();

    await payFine(user, fine);

    expect(await listStoredFines(fine)).toMatchObject([{ status: 'paid' }]);
  });

  it('names the plate and the fine number on the receipt', async () => {
    const { user, fine } = await createUserWithFine();

    const { items } = (await payFine(user, fine)).body;

    expect(items).toMatchObject([{ subject: `${fine.plate} · ${fine.number}` }]);
  });

  it('rejects another amount', async () => {
    const { user, fine } = await createUserWithFine();

    expect((await payFine(user, fine, 100)).body.code).toBe('amount_changed');
  });

  it('rejects a paid fine', async () => {
    const { user, fine } = await createUserWithFine();
    await payFine(user, fine);

    expect((await payFine(user, fine)).body.code).toBe('item_already_paid');
  });

  it('charges one of two users who pay in parallel', async () => {
    const { user, fine } = await createUserWithFine();
    const otherUser = await server.signIn();

    const responses = await Promise.all([payFine(user, fine), payFine(otherUser, fine)]);

    expect(listCharges(server, ...responses.map(({ body }) => body.id))).toHaveLength(1);
  });

  it('does not charge a fine that was paid elsewhere', async () => {
    const { user, fine } = await createUserWithFine();
    getFineTable(simulator).set(fine.number, { ...fine, status: 'paid', version: 2 });

    const payment = (await payFine(user, fine)).body;

    expect(payment.failureCode).toBe('item_already_paid');
    expect(listCharges(server, payment.id)).toEqual([]);
  });

  it('is not undone by an older version from a late refresh', async () => {
    const { user, fine } = await createUserWithFine();
    await payFine(user, fine);

    await storeFines(database, [fine], clock.now());

    expect(await listStoredFines(fine)).toMatchObject([{ status: 'paid' }]);
  });
});

describe('the fine_issued event', () => {
  it('notifies each owner, with the plate as the record', async () => {
    const { user, vehicle, request } = await createUserWithVehicle(server);
    const otherUser = await server.signIn();
    await otherUser.post('/vehicles', request);

    issueFine(simulator, vehicle, 30_000);
    await runEventJob(server);

    const notifications = await database
      .selectFrom('notifications')
      .select(['userId', 'kind', 'recordId'])
      .where('userId', 'in', [user.id, otherUser.id])
      .orderBy('userId')
      .execute();
    const recordId = `${vehicle.emirate}:${vehicle.plate}`;
    expect(notifications).toEqual([
      { userId: user.id, kind: 'fine', recordId },
      { userId: otherUser.id, kind: 'fine', recordId },
    ]);
  });

  it('stores nothing for a plate that no user has', async () => {
    const fine = issueFine(simulator, { emirate: 'ajman', plate: 'A 1' }, 30_000);

    await runEventJob(server);

    expect(await listStoredFines(fine)).toEqual([]);
  });
});

describe('refreshFines', () => {
  it("stores the fines of several users' vehicles with one gateway call", async () => {
    const owners = [await createUserWithVehicle(server), await createUserWithVehicle(server)];
    const vehicles = owners.map(({ vehicle }) => vehicle);
    const fines = vehicles.map((vehicle) => issueFine(simulator, vehicle, 30_000));
    const previousCallCount = simulator.getCallCount(searchFines);

    await refreshFines(server.app.dependencies, vehicles);

    expect(await listStoredFines(...fines)).toHaveLength(2);
    expect(simulator.getCallCount(searchFines)).toBe(previousCallCount + 1);
  });

  it('deletes a fine that the agency no longer lists for the plate', async () => {
    const { vehicle, fine } = await createUserWithFine();
    getFineTable(simulator).set(fine.number, { ...fine, plate: 'X 1' });
    clock.advance(1000);

    await refreshFines(server.app.dependencies, [vehicle]);

    expect(await listStoredFines(fine)).toEqual([]);
  });

  it('keeps the stored fines during an outage', async () => {
    const { vehicle, fine } = await createUserWithFine();
    simulator.faults.set('police', { mode: 'unavailable' });
    clock.advance(1000);

    expect(await refreshFines(server.app.dependencies, [vehicle])).toBe(false);
    expect(await listStoredFines(fine)).toHaveLength(1);
  });
});

describe('retention', () => {
  it("deletes a plate's fines when its last owner removes the vehicle", async () => {
    const { user, vehicle, fine } = await createUserWithFine();

    await user.delete(`/vehicles/${vehicle.id}`);

    expect(await listStoredFines(fine)).toEqual([]);
  });

  it("keeps a plate's fines while another user has the vehicle", async () => {
    const { user, vehicle, request, fine } = await createUserWithFine();
    await (await server.signIn()).post('/vehicles', request);

    await user.delete(`/vehicles/${vehicle.id}`);

    expect(await listStoredFines(fine)).toHaveLength(1);
  });

  it("deletes looked-up fines after a week, except those on a user's vehicle", async () => {
    const { user, fine: ownedFine } = await createUserWithFine();
    const lookupFine = issueFine(simulator, { emirate: 'dubai', plate: 'Y 2' }, 30_000);
    await user.get('/fines?plate=Y2');
    clock.advance(8 * DAY_MS);

    await server.app.jobs.runOnce('delete-expired-rows');

    expect(await listStoredFines(ownedFine, lookupFine)).toMatchObject([
      { number: ownedFine.number },
    ]);
  });
});
