import { describe, expect, it } from 'vitest';
import { issueFine } from '../../../dev/simulator/police/fines.js';
import { getVehicleTable, registerVehicle } from '../../../dev/simulator/transport/vehicles.js';
import { searchRegistrations } from '../../../src/modules/vehicles/gateway.js';
import { formatPlateKey } from '../../../src/modules/vehicles/plates.js';
import { listUserVehicles, storeExpiries } from '../../../src/modules/vehicles/repository.js';
import { payQuote } from '../../support/quotes.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';
import { createRenewalQuote, createUserWithVehicle } from '../../support/vehicles.js';

const server = await startTestServer();
const { simulator, database, clock } = server;

function addVehicles(user: TestUser, vehicleCount: number) {
  return Promise.all(
    Array.from({ length: vehicleCount }, () => user.post('/vehicles', registerVehicle(simulator))),
  );
}

describe('POST /vehicles', () => {
  it('normalizes the plate and the traffic file number, and defaults to Dubai', async () => {
    const user = await server.signIn();

    const response = await user.post('/vehicles', {
      plate: '٦١٢٣٤ m',
      trafficFileNumber: '1012-3456',
    });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      emirate: 'dubai',
      plate: 'M 61234',
      expiry: '2027-04-02',
      renewable: true,
    });
  });

  it.each([
    ['vehicle_not_found', { trafficFileNumber: '99999999' }],
    ['vehicle_not_found', { emirate: 'ajman' }],
    ['plate_invalid', { plate: 'MMM 1' }],
    ['traffic_file_invalid', { trafficFileNumber: 'abc' }],
  ])('answers %s for %o', async (code, override) => {
    const user = await server.signIn();
    const body = { plate: 'M 61234', trafficFileNumber: '10123456', ...override };

    expect((await user.post('/vehicles', body)).body).toMatchObject({ status: 422, code });
  });

  it('rejects a vehicle that the user has already added', async () => {
    const { user, request } = await createUserWithVehicle(server);

    expect((await user.post('/vehicles', request)).body.code).toBe('vehicle_already_added');
  });

  it('accepts 20 of 21 parallel vehicles', async () => {
    const responses = await addVehicles(await server.signIn(), 21);

    expect(responses.flatMap((response) => response.body.code ?? [])).toEqual(['limit_reached']);
  });

  it('adds a vehicle while the police are unavailable', async () => {
    simulator.faults.set('police', { mode: 'unavailable' });

    const [response] = await addVehicles(await server.signIn(), 1);

    expect(response.status).toBe(201);
  });
});

describe('GET /vehicles', () => {
  it('refreshes all vehicles with one gateway call', async () => {
    const user = await server.signIn();
    await addVehicles(user, 3);
    const previousCallCount = simulator.getCallCount(searchRegistrations);

    await user.get('/vehicles');

    expect(simulator.getCallCount(searchRegistrations)).toBe(previousCallCount + 1);
  });

  it('stores an expiry that moved at the agency', async () => {
    const { user, vehicle } = await createUserWithVehicle(server);
    const vehicles = getVehicleTable(simulator);
    const key = formatPlateKey(vehicle);
    vehicles.set(key, { ...vehicles.get(key), expiry: '2028-06-01' });

    await user.get('/vehicles');

    expect(await listUserVehicles(database, user.id)).toMatchObject([{ expiry: '2028-06-01' }]);
  });

  it('returns the stored vehicles during an outage', async () => {
    const { user, vehicle } = await createUserWithVehicle(server);
    simulator.faults.set('transport', { mode: 'unavailable' });
    clock.advance(1000);

    expect((await user.get('/vehicles')).body).toEqual({
      items: [{ ...vehicle, renewable: false, renewalTerms: null }],
      unavailableAgencies: ['transport'],
    });
  });

  it.each([
    [[], { daysUntilExpiry: 150 }],
    [['too_early'], { daysUntilExpiry: 151 }],
    [[], { ageYears: 3 }],
    [['test_required'], { ageYears: 4 }],
    [[], { ageYears: 4, hasPassedTest: true }],
    [['insurance_required'], { isInsured: false }],
  ])('gives blockers %j for %o', async (blockers, options) => {
    const { user } = await createUserWithVehicle(server, options);

    expect((await user.get('/vehicles')).body.items).toMatchObject([
      { renewable: blockers.length === 0, renewalTerms: { blockers } },
    ]);
  });
});

describe('DELETE /vehicles/{id}', () => {
  it('removes the vehicle', async () => {
    const { user, vehicle } = await createUserWithVehicle(server);

    await user.delete(`/vehicles/${vehicle.id}`);

    expect((await user.get('/vehicles')).body.items).toEqual([]);
  });

  it("answers 404 for another user's vehicle", async () => {
    const { vehicle } = await createUserWithVehicle(server);
    const otherUser = await server.signIn();

    expect((await otherUser.delete(`/vehicles/${vehicle.id}`)).status).toBe(404);
  });
});

describe('renewal', () => {
  it.each([
    ['its expiry', 20, '2028-04-04'],
    ['today when it has expired', -20, '2028-03-15'],
  ])('extends a registration by 12 months from %s', async (_case, daysUntilExpiry, expiryDate) => {
    const { user, vehicle } = await createUserWithVehicle(server, { daysUntilExpiry });

    const payment = (await payQuote(user, await createRenewalQuote(user, vehicle))).body;

    expect(payment.items).toMatchObject([
      { amountFils: 37_000, subject: vehicle.plate, expiryDate },
    ]);
  });

  it('moves the stored expiry for another user of the vehicle', async () => {
    const { user, vehicle, request } = await createUserWithVehicle(server);
    const otherUser = await server.signIn();
    await otherUser.post('/vehicles', request);

    await payQuote(user, await createRenewalQuote(user, vehicle));

    expect(await listUserVehicles(database, otherUser.id)).toMatchObject([
      { expiry: '2028-04-04' },
    ]);
  });

  it('is not undone by a refresh that was requested before it', async () => {
    const { user, vehicle } = await createUserWithVehicle(server);
    const staleRows = await listUserVehicles(database, user.id);
    const requestedAt = clock.now();
    clock.advance(1000);
    await payQuote(user, await createRenewalQuote(user, vehicle));

    await storeExpiries(database, staleRows, requestedAt);

    expect(await listUserVehicles(database, user.id)).toMatchObject([{ expiry: '2028-04-04' }]);
  });

  it('gives no quote while a fine is open', async () => {
    const { user, vehicle } = await createUserWithVehicle(server);
    issueFine(simulator, vehicle, 30_000);

    expect((await createRenewalQuote(user, vehicle)).code).toBe('vehicle_not_renewable');
  });

  it('is declined when a fine arrives after the quote', async () => {
    const { user, vehicle } = await createUserWithVehicle(server);
    const quote = await createRenewalQuote(user, vehicle);
    issueFine(simulator, vehicle, 30_000);

    expect((await payQuote(user, quote)).body.failureCode).toBe('item_unavailable');
  });

  it("answers 404 for another user's vehicle", async () => {
    const { vehicle } = await createUserWithVehicle(server);

    expect((await createRenewalQuote(await server.signIn(), vehicle)).status).toBe(404);
  });
});
