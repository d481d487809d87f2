import { describe, expect, it } from 'vitest';
import { registerVehicle } from '../../../dev/simulator/transport/vehicles.js';
import { getCityInstant } from '../../../src/utils/city-date.js';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time.js';
import { listCharges } from '../../support/payments.js';
import { payQuote } from '../../support/quotes.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

const DATE_BY_WEEKDAY = {
  Sat: '2027-03-13',
  Sun: '2027-03-14',
  Mon: '2027-03-15',
  Tue: '2027-03-16',
};

/** Converts a city time such as "Mon 10:00", at which the test clock starts, to an instant. */
function parseCityTime(cityTime: string) {
  const [weekday, time] = cityTime.split(' ');
  return getCityInstant(DATE_BY_WEEKDAY[weekday], time).toISOString();
}

async function createDriver() {
  const user = await server.signIn();
  const { plate } = registerVehicle(server.simulator);
  const requestQuote = async (request = {}) =>
    (await user.post('/parking/quotes', { plate, zone: '318C', minutes: 60, ...request })).body;
  return {
    user,
    plate,
    requestQuote,
    buyParking: async (request = {}) => payQuote(user, await requestQuote(request)),
    getPrices: async (zone = '318C') =>
      (await user.get(`/parking/prices?${new URLSearchParams({ plate, zone })}`)).body,
    listSessions: async () => (await user.get('/parking/sessions')).body.items,
  };
}

describe('prices', () => {
  it("lists a zone's tariff, whatever way its code is typed", async () => {
    const driver = await createDriver();

    const { options } = await driver.getPrices('٣١٨ c');

    expect(options).toEqual([
      { minutes: 60, amountFils: 200, endsAt: parseCityTime('Mon 11:00') },
      { minutes: 120, amountFils: 500, endsAt: parseCityTime('Mon 12:00') },
      { minutes: 180, amountFils: 800, endsAt: parseCityTime('Mon 13:00') },
      { minutes: 240, amountFils: 1100, endsAt: parseCityTime('Mon 14:00') },
    ]);
  });

  it.each([
    ['zone_invalid', { zone: '31' }],
    ['zone_not_found', { zone: '999Z' }],
    ['plate_invalid', { plate: '???' }],
    ['plate_not_found', { plate: 'Q 1' }],
    ['parking_duration_invalid', { minutes: 30 }],
  ])('answers %s for %o', async (code, request) => {
    const driver = await createDriver();

    expect(await driver.requestQuote(request)).toMatchObject({ status: 422, code });
  });
});

describe('sessions', () => {
  it('starts a session when its quote is paid', async () => {
    const driver = await createDriver();
    const quote = await driver.requestQuote();
    server.clock.advance(5 * MINUTE_MS);

    await payQuote(driver.user, quote);

    expect(await driver.listSessions()).toMatchObject([
      { plate: driver.plate, zone: '318C', minutes: 60, endsAt: parseCityTime('Mon 11:05') },
    ]);
  });

  it('lists no session for an unpaid quote', async () => {
    const driver = await createDriver();

    await driver.requestQuote();

    expect(await driver.listSessions()).toEqual([]);
  });

  it('extends a session from its end time', async () => {
    const driver = await createDriver();
    await driver.buyParking();
    server.clock.advance(20 * MINUTE_MS);

    await driver.buyParking({ minutes: 120 });

    expect(await driver.listSessions()).toMatchObject([
      { minutes: 180, endsAt: parseCityTime('Mon 13:00') },
    ]);
  });

  it('starts a separate session in another zone', async () => {
    const driver = await createDriver();
    await driver.buyParking();

    await driver.buyParking({ zone: '332A', minutes: 30 });

    expect(await driver.listSessions()).toMatchObject([{ zone: '332A' }, { zone: '318C' }]);
  });

  it('omits a session that has ended', async () => {
    const driver = await createDriver();
    await driver.buyParking();

    server.clock.advance(HOUR_MS);

    expect(await driver.listSessions()).toEqual([]);
  });
});

describe('free hours', () => {
  it.each([
    ['Mon 07:59', 'Mon 08:00'],
    ['Mon 22:00', 'Tue 08:00'],
    ['Sat 23:00', 'Mon 08:00'],
    ['Sun 12:00', 'Mon 08:00'],
  ])('offers nothing at %s, which is free until %s', async (now, freeUntil) => {
    server.clock.setTime(parseCityTime(now));
    const driver = await createDriver();

    expect(await driver.getPrices()).toMatchObject({
      options: [],
      freeUntil: parseCityTime(freeUntil),
    });
  });

  it('gives no quote', async () => {
    server.clock.setTime(parseCityTime('Sun 12:00'));
    const driver = await createDriver();

    expect((await driver.requestQuote()).code).toBe('parking_free');
  });

  it('does not extend a session that ends as they begin', async () => {
    server.clock.setTime(parseCityTime('Mon 21:00'));
    const driver = await createDriver();
    await driver.buyParking();

    expect((await driver.requestQuote()).code).toBe('parking_free');
  });

  it('does not charge a quote that is paid after they begin', async () => {
    server.clock.setTime(parseCityTime('Mon 21:58'));
    const driver = await createDriver();
    const quote = await driver.requestQuote();
    server.clock.advance(3 * MINUTE_MS);

    const payment = (await payQuote(driver.user, quote)).body;

    expect(payment.failureCode).toBe('item_unavailable');
    expect(listCharges(server, payment.id)).toEqual([]);
  });

  it.each([
    [60, '318C', 'Mon 21:30', 'Tue 08:30'],
    [120, '318C', 'Sat 21:30', 'Mon 09:30'],
    [1440, '373B', 'Mon 15:00', 'Tue 15:00'],
    [1440, '373B', 'Sat 15:00', 'Mon 15:00'],
    [60, '118MS', 'Sun 02:00', 'Sun 03:00'],
  ])('ends %i minutes in %s from %s at %s', async (minutes, zone, now, endsAt) => {
    server.clock.setTime(parseCityTime(now));
    const driver = await createDriver();

    await driver.buyParking({ zone, minutes });

    expect(await driver.listSessions()).toMatchObject([{ endsAt: parseCityTime(endsAt) }]);
  });
});
