import { expect, it } from 'vitest';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

it("returns the 24 hours of the city's date when the UTC date is still the day before", async () => {
  server.clock.setTime('2027-03-15T21:00:00Z');

  const forecast = (await server.guest.get('/weather')).body;

  expect(forecast.date).toBe('2027-03-16');
  expect(forecast.hours).toHaveLength(24);
});
