import { describe, expect, it } from 'vitest';
import {
  calculateCostFils,
  ELECTRICITY_TARIFF,
  WATER_TARIFF,
} from '../../../dev/simulator/providers/utility-tariffs.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

async function createUserWithAccount(provider = 'electricity_water', accountNumber = '2004418830') {
  const user = await server.signIn();
  const { id } = (await user.post('/linked-accounts', { provider, accountNumber })).body;
  return { user, url: `/consumption?accountId=${id}` };
}

describe('GET /consumption', () => {
  it('lists the last 12 whole months, oldest first', async () => {
    const { user, url } = await createUserWithAccount();

    const { items } = (await user.get(url)).body;

    expect(items).toHaveLength(12);
    expect([items[0].month, items[11].month]).toEqual(['2026-03', '2027-02']);
  });

  it('omits a month with no reading', async () => {
    const { user, url } = await createUserWithAccount('electricity_water', '2001234567');

    const { items } = (await user.get(url)).body;

    expect(items.slice(-2)).toMatchObject([{ month: '2026-12' }, { month: '2027-02' }]);
  });

  it("is not found for another user's account", async () => {
    const { url } = await createUserWithAccount();
    const otherUser = await server.signIn();

    expect((await otherUser.get(url)).status).toBe(404);
  });

  it('is not found for an account without a meter', async () => {
    const { user, url } = await createUserWithAccount('toll', '33123456');

    expect((await user.get(url)).status).toBe(404);
  });

  it("names the account's provider when it is unavailable", async () => {
    const { user, url } = await createUserWithAccount('federal_utility', '210001234567');
    server.simulator.faults.set('federal_utility', { mode: 'unavailable' });

    expect((await user.get(url)).body).toMatchObject({ status: 503, agency: 'federal_utility' });
  });
});

describe("the simulator's tariffs", () => {
  it.each([
    [2000, 46_000],
    [2001, 46_028],
    [7000, 204_000],
  ])('prices %i kWh at %i fils', (kWh, expectedFils) => {
    expect(calculateCostFils(ELECTRICITY_TARIFF, kWh)).toBe(expectedFils);
  });

  it('rounds the cost of water to whole fils', () => {
    expect(calculateCostFils(WATER_TARIFF, 12_001)).toBe(45_005);
  });
});
