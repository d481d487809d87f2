import { linkAccount } from '../../src/modules/linked-accounts/service.js';
import type { Provider } from '../../src/schemas/agencies.js';
import { getTestUserId, type Seed } from '../seed-test-logins.js';
import { TEST_LOGINS, type TestLogin } from '../test-logins.js';

const { resident, national, businessOwner } = TEST_LOGINS;

const LINKS: [login: TestLogin, provider: Provider, accountNumber: string][] = [
  [resident, 'electricity_water', '2004418830'],
  [resident, 'federal_utility', '210005550101'],
  [resident, 'municipality', '55001201'],
  [resident, 'toll', '33001201'],
  [resident, 'fare_card', '0361200101'],
  [national, 'electricity_water', '2004418847'],
  [national, 'telecom_a', '0500000102'],
  [businessOwner, 'telecom_b', '0500000103'],
  [businessOwner, 'customs', '7001203'],
];

const seedLinkedAccounts: Seed = async ({ app }) => {
  for (const [login, provider, accountNumber] of LINKS) {
    await linkAccount(app.dependencies, getTestUserId(login), { provider, accountNumber });
  }
};

export default seedLinkedAccounts;
