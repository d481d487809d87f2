import { expect, it } from 'vitest';
import { listCityEvents } from '../../../src/modules/events/gateway.js';
import { startTestServer } from '../../support/test-server.js';

const { guest, simulator } = await startTestServer();

it.each(['2027-04', '2027-05'])('lists an event that spans two months in %s', async (month) => {
  const { items } = (await guest.get(`/events?month=${month}`)).body;

  expect(items).toContainEqual(
    expect.objectContaining({ id: 'design-expo', startDate: '2027-04-29', endDate: '2027-05-02' }),
  );
});

it('calls the gateway once for concurrent reads of a month', async () => {
  const initialCallCount = simulator.getCallCount(listCityEvents);

  await Promise.all(Array.from({ length: 20 }, () => guest.get('/events?month=2027-03')));

  expect(simulator.getCallCount(listCityEvents) - initialCallCount).toBe(1);
});

it('rejects a month that does not exist', async () => {
  expect((await guest.get('/events?month=2027-13')).status).toBe(400);
});

it('names the economy agency during its outage', async () => {
  simulator.faults.set('economy', { mode: 'unavailable' });

  const response = await guest.get('/events?month=2027-09');

  expect(response.body).toMatchObject({ status: 503, agency: 'economy' });
});
