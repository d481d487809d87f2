import type { AmountOptions } from '../../../src/modules/payments/schemas.js';
import type { TopUpProvider } from '../../../src/modules/top-ups/gateway.js';

interface TopUpTerms extends AmountOptions {
  balanceCapFils: number | null;
}

export const TOP_UP_TERMS: Record<TopUpProvider, TopUpTerms> = {
  toll: {
    minimumFils: 5000,
    maximumFils: 5_000_000,
    stepFils: 5000,
    presetsFils: [5000, 10_000, 20_000, 50_000],
    balanceCapFils: null,
  },
  fare_card: {
    minimumFils: 750,
    maximumFils: 100_000,
    stepFils: 1,
    presetsFils: [2000, 5000, 10_000, 20_000],
    balanceCapFils: 100_000,
  },
  customs: {
    minimumFils: 10_000,
    maximumFils: 10_000_000,
    stepFils: 1,
    presetsFils: [50_000, 100_000, 500_000, 1_000_000],
    balanceCapFils: null,
  },
};

/** By account number. Any other account opens with a balance of 0. */
export const OPENING_BALANCES_FILS: Record<string, number> = {
  '33001201': 3400,
  '0361200101': 1850,
  '7001203': 482_000,
  '33123456': 12_600,
  '0361234567': 91_000,
  '7123456': 75_000,
};
