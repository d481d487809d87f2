import { expect, it } from 'vitest';
import { listPrayerTimes } from '../../../src/modules/prayer-times/gateway.js';
import { getCityInstant, getMonthOfDate } from '../../../src/utils/city-date.js';
import { MINUTE_MS } from '../../../src/utils/time.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];

it.each([
  ['2026-01-01', ['05:42', '07:00', '12:25', '15:22', '17:44', '19:03']],
  ['2026-07-02', ['04:03', '05:29', '12:26', '15:47', '19:16', '20:43']],
])('matches the official timetable of %s within 1 minute', async (date, expectedTimes) => {
  const { items } = (await server.guest.get(`/prayer-times?month=${getMonthOfDate(date)}`)).body;

  const day = items.find((item) => item.date === date);
  const deviationsMs = TIME_NAMES.map((name, index) =>
    Math.abs(Date.parse(day[name]) - getCityInstant(date, expectedTimes[index]).getTime()),
  );
  expect(Math.max(...deviationsMs)).toBeLessThanOrEqual(MINUTE_MS);
});

it('lists 29 days for February of a leap year', async () => {
  expect((await server.guest.get('/prayer-times?month=2028-02')).body.items).toHaveLength(29);
});

it('rejects month 13', async () => {
  expect((await server.guest.get('/prayer-times?month=2027-13')).status).toBe(400);
});

it('makes one gateway call for 1,000 concurrent reads', async () => {
  const initialCallCount = server.simulator.getCallCount(listPrayerTimes);

  await Promise.all(
    Array.from({ length: 1000 }, () => server.guest.get('/prayer-times?month=2027-05')),
  );

  expect(server.simulator.getCallCount(listPrayerTimes)).toBe(initialCallCount + 1);
});

it('answers 304 to a matching ETag', async () => {
  const url = '/prayer-times?month=2027-06';
  const { headers } = await server.guest.get(url);

  const response = await server.app.inject({ url, headers: { 'if-none-match': headers.etag } });

  expect(response.statusCode).toBe(304);
  expect(response.headers['cache-control']).toBe('public, max-age=3600');
});

it('does not cache an outage', async () => {
  server.simulator.faults.set('islamic_affairs', { mode: 'unavailable' });
  const failedResponse = await server.guest.get('/prayer-times?month=2027-07');
  server.simulator.faults.clear();

  expect(failedResponse.headers['cache-control']).toBe('no-store');
  expect((await server.guest.get('/prayer-times?month=2027-07')).status).toBe(200);
});
