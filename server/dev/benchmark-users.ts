import type { AccountKey } from '../src/modules/bills/repository.js';
import { PROVIDERS } from '../src/schemas/agencies.js';

/** An invented user. seed-benchmark-users.ts derives the same values in SQL. */
export interface BenchmarkUser {
  /** Also the id of the user's first row in every other table, and their push token. */
  id: string;
  sessionToken: string;
  ipAddress: string;
  accounts: AccountKey[];
}

export const ID_PREFIX = '00000000-0000-4000-8000-';
export const IDS_PER_USER = 100;
export const SESSION_TOKEN_PREFIX = 'benchmark-session-';

export function getBenchmarkUser(index: number): BenchmarkUser {
  return {
    id: ID_PREFIX + String(index * IDS_PER_USER).padStart(12, '0'),
    sessionToken: SESSION_TOKEN_PREFIX + index,
    ipAddress: `10.${index >> 16}.${(index >> 8) & 255}.${index & 255}`,
    accounts: PROVIDERS.map((provider) => ({ provider, accountNumber: String(index) })),
  };
}
