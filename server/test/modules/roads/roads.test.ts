import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ACCIDENT_FIXTURES } from '../../../dev/simulator/police/accident-fixtures.js';
import { accidentReported } from '../../../src/modules/roads/gateway.js';
import { HOUR_MS } from '../../../src/utils/time.js';
import { deliverEvent } from '../../support/gateway-events.js';
import { registerPhone } from '../../support/push.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const { guest } = server;

describe('speed limits', () => {
  it.each(['hessa st', 'شارع حصه'])('finds a street by %s', async (query) => {
    const { body } = await guest.get(`/streets?query=${encodeURIComponent(query)}`);

    expect(body.items).toMatchObject([{ name: { en: 'Hessa Street' }, speedLimitKph: 80 }]);
  });

  it('finds the street at a position between two distant points of its path', async () => {
    const { body } = await guest.get('/streets/nearest?lat=25.1787&lng=55.2483');

    expect(body.street).toMatchObject({ name: { en: 'Sheikh Zayed Road' }, speedLimitKph: 100 });
  });

  it('finds no street at sea', async () => {
    expect((await guest.get('/streets/nearest?lat=25.3&lng=55.1')).body).toEqual({ street: null });
  });

  it('rejects a latitude out of range', async () => {
    expect((await guest.get('/streets/nearest?lat=91&lng=55')).status).toBe(400);
  });
});

describe('accident alerts', () => {
  async function reportAccident() {
    const reportedAt = server.clock.now().toISOString();
    const accident = { ...ACCIDENT_FIXTURES[0], id: randomUUID(), reportedAt };
    await deliverEvent(server, accidentReported, accident);
    return accident;
  }

  async function createSubscribedPhone() {
    const phone = await registerPhone(guest);
    await guest.put(`${phone.url}/accidents`, { isSubscribed: true });
    return phone;
  }

  it('adds a reported accident to the cached list', async () => {
    await guest.get('/accidents');

    const accident = await reportAccident();

    expect((await guest.get('/accidents')).body.items).toContainEqual(accident);
  });

  it('pushes a new accident to subscribers only', async () => {
    const subscribedPhone = await createSubscribedPhone();
    const otherPhone = await registerPhone(guest);

    await reportAccident();

    expect(await subscribedPhone.pollMessages()).toMatchObject([
      { title: 'Major accident', body: expect.stringContaining('Sheikh Zayed Road') },
    ]);
    expect(await otherPhone.pollMessages()).toEqual([]);
  });

  it('sends nothing after the subscription is turned off', async () => {
    const phone = await createSubscribedPhone();
    await guest.put(`${phone.url}/accidents`, { isSubscribed: false });

    await reportAccident();

    expect(await phone.pollMessages()).toEqual([]);
  });

  it('keeps the subscription across sign-in and sign-out', async () => {
    const phone = await createSubscribedPhone();
    const user = await server.signIn();
    await user.put(phone.url, { language: 'en' });
    await user.delete('/auth/session');

    await reportAccident();

    expect(await phone.pollMessages()).toHaveLength(1);
  });

  it('drops an alert that the phone did not fetch within 2 hours', async () => {
    const phone = await createSubscribedPhone();
    await reportAccident();

    server.clock.advance(2 * HOUR_MS);

    expect(await phone.pollMessages()).toEqual([]);
  });
});
