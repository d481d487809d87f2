import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/test-server.js';

const { guest, simulator } = await startTestServer();

function trackShipment(trackingNumber: string) {
  return guest.get(`/shipments?${new URLSearchParams({ trackingNumber })}`);
}

describe('GET /shipments', () => {
  it.each(['RB123456785GB', 'EE473124829AE', 'CP876543216IN', 'RR200000006EG'])(
    'lists the events of %s, newest first',
    async (trackingNumber) => {
      const { events } = (await trackShipment(trackingNumber)).body;

      const instants = events.map((event) => event.occurredAt);
      expect(instants).toEqual(instants.toSorted().toReversed());
    },
  );

  it.each(['rb 123 456 785 gb', 'RB-١٢٣٤٥٦٧٨٥-GB', '\u200fRB123456785GB '])(
    'normalizes trackingNumber %j',
    async (input) => {
      expect((await trackShipment(input)).body.trackingNumber).toBe('RB123456785GB');
    },
  );

  it.each([
    ['RB123456786US', 'check_digit_incorrect'],
    ['RB12345678GB', 'tracking_number_invalid'],
    ['123456785', 'tracking_number_invalid'],
  ])('rejects %s with %s', async (input, code) => {
    expect((await trackShipment(input)).body).toMatchObject({ status: 422, code });
  });

  it.each([
    [10, 'RB000000080GB'],
    [11, 'RB000000005GB'],
  ])('answers 404 for an unknown number whose check value is %i', async (_checkValue, input) => {
    expect((await trackShipment(input)).status).toBe(404);
  });

  it('names the post when it is unavailable', async () => {
    simulator.faults.set('post', { mode: 'unavailable' });

    const response = await trackShipment('RB123456785GB');

    expect(response.body).toMatchObject({ status: 503, agency: 'post' });
  });
});

describe('GET /shipping-rates', () => {
  function listRates(destination: string, weightGrams: number | string) {
    return guest.get(
      `/shipping-rates?origin=AE-DU&destination=${destination}&weightGrams=${weightGrams}`,
    );
  }

  it.each([
    [500, 6000],
    [501, 7400],
  ])('prices %i grams at %i fils', async (weightGrams, priceFils) => {
    const { items } = (await listRates('IN', weightGrams)).body;

    expect(items[0]).toMatchObject({ priceFils, deliveryDayCount: 9 });
  });

  it('lists no service for an unknown destination', async () => {
    expect((await listRates('ZZ', 500)).body.items).toEqual([]);
  });

  it.each([0, -1, 1.5, 'Infinity'])('rejects weightGrams %s', async (weightGrams) => {
    expect((await listRates('IN', weightGrams)).status).toBe(400);
  });
});
