import type { Provider } from '../../../src/schemas/agencies.js';
import type { CreditHandler, Simulator } from '../simulator.js';
import { allowsPartialPayment, findProviderAccount, saveProviderAccount } from './accounts.js';

export function createBillCreditHandler(simulator: Simulator): CreditHandler {
  return ({ agency, agencyReference, amountFils }) => {
    const [accountNumber = ''] = agencyReference.split('-');
    const account = findProviderAccount(simulator, { provider: agency as Provider, accountNumber });
    const bill = account?.bills.find((candidate) => candidate.agencyReference === agencyReference);
    if (!account || !bill) {
      return { failureCode: 'item_unavailable' };
    }
    if (bill.amountDueFils === 0) {
      return { failureCode: 'item_already_paid' };
    }
    const amountDueFils = bill.amountDueFils - amountFils;
    if (amountDueFils < 0 || (amountDueFils > 0 && !allowsPartialPayment(bill.provider))) {
      return { failureCode: 'amount_changed' };
    }

    return {
      applyCredit: () => {
        const version = bill.version + 1;
        const paidAt = amountDueFils === 0 ? simulator.clock.now().toISOString() : null;
        const updatedBill = { ...bill, amountDueFils, paidAt, version };
        const bills = account.bills.with(account.bills.indexOf(bill), updatedBill);
        saveProviderAccount(simulator, { ...account, bills });
        return { balance: { amountFils: amountDueFils, version } };
      },
    };
  };
}
