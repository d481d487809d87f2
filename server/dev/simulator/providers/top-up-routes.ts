import type { AccountKey } from '../../../src/modules/bills/repository.js';
import type { AmountOptions } from '../../../src/modules/payments/schemas.js';
import { searchPrepaidBalances, type TopUpProvider } from '../../../src/modules/top-ups/gateway.js';
import { MAX_AMOUNT_FILS } from '../../../src/schemas/common.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { findProviderAccount } from './accounts.js';
import { OPENING_BALANCES_FILS, TOP_UP_TERMS } from './top-up-fixtures.js';

interface Balance {
  amountFils: number;
  version: number;
}

function getAmountOptions(provider: TopUpProvider, balanceFils: number): AmountOptions | null {
  const { balanceCapFils, ...options } = TOP_UP_TERMS[provider];
  const capacityFils = (balanceCapFils ?? MAX_AMOUNT_FILS) - balanceFils;
  const maximumFils = Math.min(options.maximumFils, capacityFils);
  if (maximumFils < options.minimumFils) {
    return null;
  }
  const presetsFils = options.presetsFils.filter((presetFils) => presetFils <= maximumFils);
  return { ...options, maximumFils, presetsFils };
}

const topUpRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  // Each provider's account numbers have their own length, so the number alone is a unique key.
  const balances = simulator.getTable<Balance>('prepaid_balances');

  function findBalance(account: AccountKey): Balance | null {
    if (!findProviderAccount(simulator, account)) {
      return null;
    }
    const amountFils = OPENING_BALANCES_FILS[account.accountNumber] ?? 0;
    return balances.get(account.accountNumber) ?? { amountFils, version: 1 };
  }

  simulator.implementOperation(searchPrepaidBalances, ({ provider, accountNumbers }) => ({
    items: accountNumbers.flatMap((accountNumber) => {
      const balance = findBalance({ provider, accountNumber });
      if (!balance) {
        return [];
      }
      return {
        accountNumber,
        balanceFils: balance.amountFils,
        balanceCapFils: TOP_UP_TERMS[provider].balanceCapFils,
        amountOptions: getAmountOptions(provider, balance.amountFils),
      };
    }),
  }));

  simulator.creditHandlers.set(
    'topup',
    ({ agency, agencyReference: accountNumber, amountFils }) => {
      const provider = agency as TopUpProvider;
      const balance = findBalance({ provider, accountNumber });
      const options = balance && getAmountOptions(provider, balance.amountFils);
      // Another top-up can have used up the capacity since this one was priced.
      if (!options || amountFils > options.maximumFils) {
        return { failureCode: 'item_unavailable' };
      }
      const newBalance = {
        amountFils: balance.amountFils + amountFils,
        version: balance.version + 1,
      };
      return {
        applyCredit: () => {
          balances.set(accountNumber, newBalance);
          return { balance: newBalance };
        },
      };
    },
  );
};

export default topUpRoutes;
