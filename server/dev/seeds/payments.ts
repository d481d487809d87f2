import { randomUUID } from 'node:crypto';
import { listLinkedAccounts } from '../../src/modules/linked-accounts/repository.js';
import { createPayment } from '../../src/modules/payments/create-payment.js';
import { normalizePaymentRequest } from '../../src/modules/payments/normalize-request.js';
import type { RequestedItem } from '../../src/modules/payments/schemas.js';
import type { AgencyId } from '../../src/schemas/agencies.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import { getTestUserId, type Seed } from '../seed-test-logins.js';
import { TEST_CARD_NUMBERS } from '../test-cards.js';
import { TEST_LOGINS, type TestLogin } from '../test-logins.js';

type PastPayment = [
  login: TestLogin,
  ageDays: number,
  agency: AgencyId,
  amountFils: number,
  cardNumber?: string,
];

const { resident, national, businessOwner } = TEST_LOGINS;

/** A top-up where the login has linked an account of `agency`, otherwise a donation. */
const PAST_PAYMENTS: PastPayment[] = [
  [resident, 52, 'charity_a', 10_000],
  [resident, 36, 'toll', 5000],
  [resident, 10, 'fare_card', 2000, TEST_CARD_NUMBERS.declined],
  [resident, 9, 'fare_card', 2000],
  [national, 14, 'charity_b', 25_000],
  [businessOwner, 21, 'customs', 500_000],
];

const seedPayments: Seed = async ({ app }) => {
  const { database, clock } = app.dependencies;
  for (const [login, ageDays, agency, amountFils, cardNumber] of PAST_PAYMENTS) {
    const userId = getTestUserId(login);
    const accounts = await listLinkedAccounts(database, userId);
    const account = accounts.find(({ provider }) => provider === agency);
    const item: RequestedItem = account
      ? { kind: 'topup', refId: account.id, amountFils }
      : { kind: 'donation', refId: agency, amountFils };
    const number = cardNumber ?? TEST_CARD_NUMBERS.succeeds;
    const card = { number, expiryMonth: 12, expiryYear: 2099, cvc: '123' };
    const request = normalizePaymentRequest(userId, { id: randomUUID(), items: [item], card });
    const pastClock = { now: () => addMilliseconds(clock.now(), -ageDays * DAY_MS) };
    await createPayment({ ...app.dependencies, clock: pastClock }, app.paymentHandlers, request);
  }
  // The inbox of a test login does not start with news of past payments.
  await database.deleteFrom('notifications').where('kind', '=', 'payment').execute();
};

export default seedPayments;
