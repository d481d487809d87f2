import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { catchUnavailable } from '../../gateway/agency-gateway.js';
import { BILL_PROVIDERS, type Provider } from '../../schemas/agencies.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import { listLinkedAccounts } from '../linked-accounts/repository.js';
import { searchBills } from './gateway.js';
import {
  deleteUnconfirmedBills,
  deleteUnlinkedBills,
  listUserBills,
  storeBills,
  type AccountKey,
  type UserBill,
} from './repository.js';
import type { Bill, BillList } from './schemas.js';

const PAID_BILL_VISIBILITY_MS = 30 * DAY_MS;

/**
 * Replaces the stored bills of `accounts` with one parallel gateway call per provider. Returns the
 * providers that were unavailable, whose stored bills are kept.
 */
export async function refreshBills(
  { database, agencyGateway, clock }: Dependencies,
  accounts: AccountKey[],
): Promise<Provider[]> {
  const startedAt = clock.now();
  const requests = BILL_PROVIDERS.map((provider) => ({
    provider,
    accountNumbers: accounts
      .filter((account) => account.provider === provider)
      .map((account) => account.accountNumber),
  })).filter((request) => request.accountNumbers.length > 0);

  const results = await Promise.all(
    requests.map(async (request) => ({
      provider: request.provider,
      response: await catchUnavailable(agencyGateway.call(searchBills, request)),
    })),
  );
  const bills = results.flatMap(({ response }) => response?.items ?? []);
  const unavailableProviders: Provider[] = results
    .filter(({ response }) => response === null)
    .map(({ provider }) => provider);
  const refreshedAccounts = accounts.filter(
    ({ provider }) => !unavailableProviders.includes(provider),
  );

  await runTransaction(database, async (transaction) => {
    await storeBills(transaction, bills, clock.now());
    await deleteUnconfirmedBills(transaction, refreshedAccounts, startedAt);
  });
  return unavailableProviders;
}

function getBillStatus({ amountDueFils, amountBilledFils }: UserBill): Bill['status'] {
  if (amountDueFils === 0) {
    return 'paid';
  }
  return amountDueFils < amountBilledFils ? 'partially_paid' : 'unpaid';
}

export async function listBills(dependencies: Dependencies, userId: string): Promise<BillList> {
  const { database, clock } = dependencies;
  const accounts = await listLinkedAccounts(database, userId);
  const unavailableAgencies = await refreshBills(dependencies, accounts);

  const visibleSince = addMilliseconds(clock.now(), -PAID_BILL_VISIBILITY_MS);
  const bills = await listUserBills(database, userId);
  // If the user was deleted during the gateway call, the refresh has restored their bills.
  if (accounts.length > 0 && bills.length === 0) {
    await deleteUnlinkedBills(database, accounts);
  }
  const items = bills
    .filter((bill) => bill.paidAt === null || bill.paidAt > visibleSince)
    .map((bill) => ({
      ...bill,
      status: getBillStatus(bill),
      updatedAt: bill.updatedAt.toISOString(),
    }));
  return { items, unavailableAgencies };
}
