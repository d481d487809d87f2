import type { AgencyGateway } from '../../gateway/agency-gateway.js';
import type { LinkedAccount } from '../linked-accounts/schemas.js';
import { searchPrepaidBalances, type TopUpProvider } from './gateway.js';
import type { TopUpAccount } from './schemas.js';

/** Returns those of `linkedAccounts` that `provider` holds, each with its current balance. */
export async function fetchTopUpAccounts(
  agencyGateway: AgencyGateway,
  provider: TopUpProvider,
  linkedAccounts: LinkedAccount[],
): Promise<TopUpAccount[]> {
  const accounts = linkedAccounts.filter((account) => account.provider === provider);
  if (accounts.length === 0) {
    return [];
  }
  const accountNumbers = accounts.map((account) => account.accountNumber);
  const { items } = await agencyGateway.call(searchPrepaidBalances, { provider, accountNumbers });
  return accounts.flatMap(({ id, nickname, accountNumber }) => {
    const balance = items.find((item) => item.accountNumber === accountNumber);
    return balance ? { id, provider, nickname, ...balance } : [];
  });
}
