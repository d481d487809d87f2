import { expect, it } from 'vitest';
import { getLandTotals } from '../../../src/modules/land-transactions/gateway.js';
import { startTestServer } from '../../support/test-server.js';

const { guest, simulator } = await startTestServer();

it('gives a guest the 14 days up to yesterday', async () => {
  const { daily } = (await guest.get('/land-transactions')).body;

  expect(daily).toHaveLength(14);
  expect(daily.at(-1).startDate).toBe('2027-03-14');
});

it('gives a guest the last 12 whole months', async () => {
  const { monthly } = (await guest.get('/land-transactions')).body;

  expect(monthly).toHaveLength(12);
  expect(monthly.at(-1).startDate).toBe('2027-02-01');
});

it('serves repeated reads with one gateway call', async () => {
  await Promise.all([guest.get('/land-transactions'), guest.get('/land-transactions')]);

  expect(simulator.getCallCount(getLandTotals)).toBe(1);
});
