import { Type, type Static } from 'typebox';
import type { GatewayBill } from '../../../src/modules/bills/gateway.js';
import type { AccountKey } from '../../../src/modules/bills/repository.js';
import type { Provider } from '../../../src/schemas/agencies.js';
import { AmountFils, BalanceFils, CalendarDate } from '../../../src/schemas/common.js';
import { addDaysToDate } from '../../../src/utils/city-date.js';
import { createRandomDigits } from '../random.js';
import type { Simulator } from '../simulator.js';
import type { StateTable } from '../state-table.js';
import { ACCOUNT_FIXTURES } from './account-fixtures.js';

export const NewBill = Type.Object({
  amountDueFils: BalanceFils,
  minPartialFils: Type.Optional(AmountFils),
  dueDate: CalendarDate,
});
export type NewBill = Static<typeof NewBill>;

interface ProviderAccount extends AccountKey {
  bills: GatewayBill[];
}

const ACCOUNT_NUMBER_FORMATS: Record<Provider, { prefix: string; length: number }> = {
  electricity_water: { prefix: '2', length: 10 },
  telecom_a: { prefix: '050', length: 10 },
  telecom_b: { prefix: '055', length: 10 },
  municipality: { prefix: '5', length: 8 },
  federal_utility: { prefix: '21', length: 12 },
  toll: { prefix: '3', length: 8 },
  fare_card: { prefix: '0', length: 10 },
  customs: { prefix: '7', length: 7 },
};

function formatAccountKey({ provider, accountNumber }: AccountKey): string {
  return `${provider}:${accountNumber}`;
}

/** A bill's reference starts with its account number, by which a credit finds the account. */
export function appendBills(account: ProviderAccount, newBills: NewBill[]): ProviderAccount {
  const { provider, accountNumber } = account;
  const bills = newBills.map(({ amountDueFils, minPartialFils = null, dueDate }, index) => ({
    provider,
    accountNumber,
    agencyReference: `${accountNumber}-${account.bills.length + index + 1}`,
    amountBilledFils: amountDueFils,
    amountDueFils,
    minPartialFils,
    dueDate,
    paidAt: null,
    version: 1,
  }));
  return { ...account, bills: [...account.bills, ...bills] };
}

function getAccountTable(simulator: Simulator): StateTable<ProviderAccount> {
  return simulator.getTable('provider_accounts', () =>
    ACCOUNT_FIXTURES.map(([provider, accountNumber, bill]) => {
      const newBills = bill
        ? [{ ...bill, dueDate: addDaysToDate(simulator.getToday(), bill.daysUntilDue) }]
        : [];
      const account = appendBills({ provider, accountNumber, bills: [] }, newBills);
      return [formatAccountKey(account), account];
    }),
  );
}

export function findProviderAccount(
  simulator: Simulator,
  key: AccountKey,
): ProviderAccount | undefined {
  return getAccountTable(simulator).get(formatAccountKey(key));
}

export function saveProviderAccount(simulator: Simulator, account: ProviderAccount): void {
  getAccountTable(simulator).set(formatAccountKey(account), account);
}

/** Returns the new account's number. */
export function createProviderAccount(
  simulator: Simulator,
  provider: Provider,
  newBills: NewBill[],
): string {
  const { prefix, length } = ACCOUNT_NUMBER_FORMATS[provider];
  let accountNumber: string;
  do {
    accountNumber = prefix + createRandomDigits(length - prefix.length);
  } while (findProviderAccount(simulator, { provider, accountNumber }));
  saveProviderAccount(simulator, appendBills({ provider, accountNumber, bills: [] }, newBills));
  return accountNumber;
}

export function allowsPartialPayment(provider: Provider): boolean {
  return provider === 'federal_utility';
}
