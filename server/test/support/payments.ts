import { randomUUID } from 'node:crypto';
import type { CardCharge } from '../../dev/simulator/payments/routes.js';
import { createProviderAccount, type NewBill } from '../../dev/simulator/providers/accounts.js';
import { TEST_CARD_NUMBERS } from '../../dev/test-cards.js';
import type { RequestedItem } from '../../src/modules/payments/schemas.js';
import type { Provider } from '../../src/schemas/agencies.js';
import type { TestServer, TestUser } from './test-server.js';

/** Links a new account that has one bill, and returns that bill as GET /bills lists it. */
export async function createLinkedBill(
  server: TestServer,
  user: TestUser,
  { provider = 'electricity_water', ...bill }: Partial<NewBill> & { provider?: Provider } = {},
) {
  const accountNumber = createProviderAccount(server.simulator, provider, [
    { amountDueFils: 30_000, dueDate: '2027-03-25', ...bill },
  ]);
  const account = (await user.post('/linked-accounts', { provider, accountNumber })).body;
  const { items } = (await user.get('/bills')).body;
  return items.find((item) => item.linkedAccountId === account.id);
}

export function createPaymentRequest(
  items: RequestedItem[],
  cardNumber = TEST_CARD_NUMBERS.succeeds,
) {
  const card = { number: cardNumber, expiryMonth: 12, expiryYear: 2035, cvc: '739' };
  return { id: randomUUID() as string, items, card };
}

export function createBillItem(bill, amountFils = bill.amountDueFils): RequestedItem {
  return { kind: 'bill', refId: bill.id, amountFils };
}

/** Pays `bill` at its agency, without the API's knowledge. */
export function payBillElsewhere(server: TestServer, bill) {
  const decision = server.simulator.creditHandlers.get('bill')({
    kind: 'bill',
    agency: bill.provider,
    agencyReference: `${bill.accountNumber}-1`,
    amountFils: bill.amountDueFils,
  });
  decision.applyCredit();
}

export function listCharges(server: TestServer, ...paymentIds: string[]) {
  const charges = server.simulator.getTable<CardCharge>('card_charges').listRows();
  return charges.filter((charge) => paymentIds.includes(charge.paymentId));
}

export async function reconcilePayments(server: TestServer) {
  server.clock.advance(server.config.GATEWAY_TIMEOUT_MS + 1);
  await server.app.jobs.runOnce('reconcile-payments');
}
