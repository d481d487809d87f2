import type { Provider } from '../../../src/schemas/agencies.js';

type AccountFixture = [
  provider: Provider,
  accountNumber: string,
  bill?: { amountDueFils: number; daysUntilDue: number; minPartialFils?: number },
];

const PARTIAL_BILL = { amountDueFils: 30_000, minPartialFils: 5000, daysUntilDue: 12 };

export const ACCOUNT_FIXTURES: AccountFixture[] = [
  // Linked to the test logins.
  ['electricity_water', '2004418830', { amountDueFils: 61_240, daysUntilDue: -3 }],
  ['federal_utility', '210005550101', PARTIAL_BILL],
  ['municipality', '55001201', { amountDueFils: 22_900, daysUntilDue: 20 }],
  ['toll', '33001201'],
  ['fare_card', '0361200101'],
  ['electricity_water', '2004418847', { amountDueFils: 148_075, daysUntilDue: 9 }],
  ['telecom_a', '0500000102', { amountDueFils: 34_125, daysUntilDue: 4 }],
  ['telecom_b', '0500000103', { amountDueFils: 89_250, daysUntilDue: 15 }],
  ['customs', '7001203'],

  // Samples to link, as listed in dev/README.md.
  ['electricity_water', '2001234567', { amountDueFils: 45_860, daysUntilDue: 8 }],
  ['telecom_a', '0501234567', { amountDueFils: 26_250, daysUntilDue: 6 }],
  ['telecom_b', '0551234567', { amountDueFils: 40_845, daysUntilDue: 14 }],
  ['municipality', '55123456', { amountDueFils: 18_500, daysUntilDue: 22 }],
  ['federal_utility', '210001234567', PARTIAL_BILL],
  ['toll', '33123456'],
  ['fare_card', '0361234567'],
  ['customs', '7123456'],
];
