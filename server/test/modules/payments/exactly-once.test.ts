import { describe, expect, it } from 'vitest';
import { TEST_CARD_NUMBERS } from '../../../dev/test-cards.js';
import {
  createBillItem,
  createLinkedBill,
  createPaymentRequest,
  listCharges,
  reconcilePayments,
} from '../../support/payments.js';
import { registerPhone } from '../../support/push.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer({ GATEWAY_TIMEOUT_MS: 2000 });
const { faults } = server.simulator;

async function preparePayment(cardNumber?: string) {
  const user = await server.signIn();
  const bill = await createLinkedBill(server, user);
  return { user, bill, request: createPaymentRequest([createBillItem(bill)], cardNumber) };
}

async function createPendingPayment(mode) {
  const prepared = await preparePayment();
  faults.set('payments', { mode });
  const response = await prepared.user.post('/payments', prepared.request);
  faults.clear();
  expect(response.body.status).toBe('pending');
  return prepared;
}

describe('a repeated payment id', () => {
  it('returns the stored payment, whatever the case of the id', async () => {
    const { user, request } = await preparePayment();
    const firstResponse = await user.post('/payments', request);

    const response = await user.post('/payments', { ...request, id: request.id.toUpperCase() });

    expect(response.body).toEqual(firstResponse.body);
  });

  it('answers 200 to every parallel request and charges once', async () => {
    const { user, request } = await preparePayment();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => user.post('/payments', request)),
    );

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
    expect(listCharges(server, request.id)).toHaveLength(1);
  });

  it('conflicts when the items differ', async () => {
    const { user, bill, request } = await preparePayment();
    await user.post('/payments', request);

    const response = await user.post('/payments', { ...request, items: [createBillItem(bill, 1)] });

    expect(response.body).toMatchObject({ status: 409, code: 'payment_id_conflict' });
  });

  it('conflicts for another user', async () => {
    const { user, request } = await preparePayment();
    await user.post('/payments', request);
    const otherUser = await server.signIn();

    expect((await otherUser.post('/payments', request)).body.code).toBe('payment_id_conflict');
  });
});

describe('different payment ids for one debt', () => {
  it('charges once when they race', async () => {
    const { user, request } = await preparePayment();
    const requests = Array.from({ length: 10 }, () => createPaymentRequest(request.items));

    await Promise.all(requests.map((body) => user.post('/payments', body)));

    expect(listCharges(server, ...requests.map(({ id }) => id))).toHaveLength(1);
  });

  it('refuses a second user of the account while the first payment is pending', async () => {
    const { bill, request } = await createPendingPayment('unavailable');
    const otherUser = await server.signIn();
    await otherUser.post('/linked-accounts', bill);

    const response = await otherUser.post('/payments', createPaymentRequest(request.items));

    expect(response.body).toMatchObject({ status: 409, code: 'payment_in_progress' });
  });
});

describe('reconciliation', () => {
  it.each(['drop_response', 'invalid_body'])('gives a receipt after %s', async (mode) => {
    const { user, request } = await createPendingPayment(mode);

    await reconcilePayments(server);

    expect((await user.get(`/payments/${request.id}`)).body.status).toBe('succeeded');
    expect(listCharges(server, request.id)).toHaveLength(1);
  });

  it('gives a receipt for the card whose response times out', async () => {
    const { user, request } = await preparePayment(TEST_CARD_NUMBERS.responseTimesOut);
    await user.post('/payments', request);

    await reconcilePayments(server);

    expect((await user.get(`/payments/${request.id}`)).body.status).toBe('succeeded');
  });

  it.each(['unavailable', 'timeout'])('fails the payment uncharged after %s', async (mode) => {
    const { user, request } = await createPendingPayment(mode);

    await reconcilePayments(server);

    expect((await user.get(`/payments/${request.id}`)).body).toMatchObject({
      status: 'failed',
      failureCode: 'not_processed',
    });
    expect(listCharges(server, request.id)).toEqual([]);
  });

  it('blocks a charge that arrives after the payment has failed', async () => {
    const { bill, request } = await createPendingPayment('unavailable');
    await reconcilePayments(server);
    const agencyReference = `${bill.accountNumber}-1`;

    await server.app.dependencies.paymentGateway.chargePayment({
      paymentId: request.id,
      card: request.card,
      credits: [{ kind: 'bill', agency: bill.provider, agencyReference, amountFils: 30_000 }],
    });

    expect(listCharges(server, request.id)).toEqual([]);
  });

  it('leaves a payment alone until the gateway timeout has passed', async () => {
    const { user, request } = await createPendingPayment('unavailable');

    await server.app.jobs.runOnce('reconcile-payments');

    expect((await user.get(`/payments/${request.id}`)).body.status).toBe('pending');
  });

  it('keeps a payment pending while the gateway stays unavailable', async () => {
    const { user, request } = await createPendingPayment('drop_response');
    faults.set('payments', { mode: 'unavailable' });

    await reconcilePayments(server);

    expect((await user.get(`/payments/${request.id}`)).body.status).toBe('pending');
  });

  it('notifies the user once, however often it runs', async () => {
    const { user } = await createPendingPayment('drop_response');

    await reconcilePayments(server);
    await reconcilePayments(server);

    expect((await user.get('/home')).body.unreadCount).toBe(1);
  });
});

describe("a payment's result", () => {
  it('is not pushed when the response holds it', async () => {
    const { user, request } = await preparePayment();
    const phone = await registerPhone(user);

    await user.post('/payments', request);

    expect(await phone.pollMessages()).toEqual([]);
  });

  it('is pushed when reconciliation records it', async () => {
    const { user, request } = await createPendingPayment('drop_response');
    const phone = await registerPhone(user);

    await reconcilePayments(server);

    expect(await phone.pollMessages()).toMatchObject([{ kind: 'payment', recordId: request.id }]);
  });
});
