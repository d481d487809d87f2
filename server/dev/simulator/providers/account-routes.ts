import { Type } from 'typebox';
import { billIssued, searchBills } from '../../../src/modules/bills/gateway.js';
import { findAccount } from '../../../src/modules/linked-accounts/gateway.js';
import { Provider } from '../../../src/schemas/agencies.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import {
  allowsPartialPayment,
  createProviderAccount,
  findProviderAccount,
  NewBill,
  saveProviderAccount,
} from './accounts.js';
import { createBillCreditHandler } from './bill-credits.js';

const NewAccount = Type.Object({ provider: Provider, bills: Type.Optional(Type.Array(NewBill)) });

const accountRoutes: SimulatorRoutes = async (server, { simulator }) => {
  simulator.creditHandlers.set('bill', createBillCreditHandler(simulator));

  simulator.implementOperation(findAccount, (key) => {
    const account = findProviderAccount(simulator, key);
    const allowsPartial = allowsPartialPayment(key.provider);
    return { account: account ? { allowsPartial, bills: account.bills } : null };
  });

  simulator.implementOperation(searchBills, ({ provider, accountNumbers }) => ({
    items: accountNumbers.flatMap(
      (accountNumber) => findProviderAccount(simulator, { provider, accountNumber })?.bills ?? [],
    ),
  }));

  simulator.events.onPublish(billIssued, (bill) => {
    const { provider, accountNumber, agencyReference } = bill;
    const bills = findProviderAccount(simulator, bill)?.bills ?? [];
    const otherBills = bills.filter((other) => other.agencyReference !== agencyReference);
    saveProviderAccount(simulator, { provider, accountNumber, bills: [...otherBills, bill] });
  });

  server.post('/control/accounts', { schema: { body: NewAccount } }, async ({ body }) => ({
    accountNumber: createProviderAccount(simulator, body.provider, body.bills ?? []),
  }));
};

export default accountRoutes;
