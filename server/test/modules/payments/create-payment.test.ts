import { describe, expect, it } from 'vitest';
import { TEST_CARD_NUMBERS } from '../../../dev/test-cards.js';
import {
  createBillItem,
  createLinkedBill,
  createPaymentRequest,
  listCharges,
  payBillElsewhere,
} from '../../support/payments.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const PARTIAL_BILL = { provider: 'federal_utility', minPartialFils: 5000 } as const;

async function createUserWithBill(billOptions = {}) {
  const user = await server.signIn();
  const bill = await createLinkedBill(server, user, billOptions);
  const payBill = (amountFils?: unknown, cardNumber?: string) =>
    user.post('/payments', createPaymentRequest([createBillItem(bill, amountFils)], cardNumber));
  return { user, bill, payBill };
}

describe('a successful payment', () => {
  it('returns one receipt for several bills, charged once', async () => {
    const { user, bill } = await createUserWithBill();
    const secondBill = await createLinkedBill(server, user, { provider: 'municipality' });
    const request = createPaymentRequest([createBillItem(bill), createBillItem(secondBill)]);

    const response = await user.post('/payments', request);

    expect(response.body).toMatchObject({
      status: 'succeeded',
      totalFils: 60_000,
      items: request.items,
      receiptNumber: expect.stringMatching(/^LW(-\w{4}){3}$/),
      cardBrand: 'Visa',
      cardLast4: '4242',
    });
    expect(listCharges(server, request.id)).toMatchObject([{ totalFils: 60_000 }]);
  });

  it('leaves the remainder of a partial payment due', async () => {
    const { user, payBill } = await createUserWithBill(PARTIAL_BILL);

    await payBill(10_000);

    expect((await user.get('/bills')).body.items).toMatchObject([
      { status: 'partially_paid', amountDueFils: 20_000 },
    ]);
  });

  it('accepts a whole balance that is below minPartialFils', async () => {
    const { payBill } = await createUserWithBill(PARTIAL_BILL);
    await payBill(28_000);

    expect((await payBill(2000)).body.status).toBe('succeeded');
  });

  it('accepts a card number with spaces and Arabic-Indic digits', async () => {
    const { payBill } = await createUserWithBill();

    expect((await payBill(30_000, '٤٢٤٢ 4242 4242 4242')).body.status).toBe('succeeded');
  });

  it('keeps provider, account and amount on the receipt after the account is unlinked', async () => {
    const { user, bill, payBill } = await createUserWithBill();
    const payment = (await payBill()).body;

    await user.delete(`/linked-accounts/${bill.linkedAccountId}`);

    expect((await user.get(`/payments/${payment.id}`)).body.items).toMatchObject([
      { agency: 'electricity_water', subject: bill.accountNumber, amountFils: 30_000 },
    ]);
  });

  it('is not found for another user', async () => {
    const { payBill } = await createUserWithBill();
    const otherUser = await server.signIn();

    expect((await otherUser.get(`/payments/${(await payBill()).body.id}`)).status).toBe(404);
  });
});

describe('a payment that the gateway refuses', () => {
  it('fails for a declined card, and leaves the bill unpaid', async () => {
    const { user, payBill } = await createUserWithBill();

    const response = await payBill(30_000, TEST_CARD_NUMBERS.declined);

    expect(response.body).toMatchObject({ status: 'failed', failureCode: 'card_declined' });
    expect((await user.get('/bills')).body.items[0].status).toBe('unpaid');
  });

  it('releases the bill for a new payment id', async () => {
    const { payBill } = await createUserWithBill();
    await payBill(30_000, TEST_CARD_NUMBERS.declined);

    expect((await payBill()).body.status).toBe('succeeded');
  });

  it('charges nothing for a bill that was paid elsewhere', async () => {
    const { bill, payBill } = await createUserWithBill();
    payBillElsewhere(server, bill);

    const payment = (await payBill()).body;

    expect(payment).toMatchObject({ status: 'failed', failureCode: 'item_already_paid' });
    expect(listCharges(server, payment.id)).toEqual([]);
  });

  it('is refunded when the agency rejects the credit', async () => {
    const { payBill } = await createUserWithBill();
    server.simulator.faults.set('electricity_water', { mode: 'reject_credit' });

    const payment = (await payBill()).body;

    expect(payment).toMatchObject({ status: 'refunded', failureCode: 'agency_rejected' });
    expect(listCharges(server, payment.id)).toMatchObject([{ status: 'refunded' }]);
  });
});

describe('validation', () => {
  it.each([
    [4000, { code: 'amount_below_minimum', params: { minimumFils: 5000 } }],
    [30_001, { code: 'amount_above_maximum', params: { maximumFils: 30_000 } }],
  ])('rejects amountFils %i for a partial bill', async (amountFils, expectedProblem) => {
    const { payBill } = await createUserWithBill(PARTIAL_BILL);

    expect((await payBill(amountFils)).body).toMatchObject(expectedProblem);
  });

  it('rejects a partial amount when allowsPartial is false', async () => {
    const { payBill } = await createUserWithBill();

    expect((await payBill(10_000)).body.code).toBe('partial_not_allowed');
  });

  it.each(['100', null, true, 1.5, 0, 1_000_000_001])('rejects amountFils %j', async (amount) => {
    const { payBill } = await createUserWithBill(PARTIAL_BILL);

    expect((await payBill(amount)).status).toBe(400);
  });

  it('rejects a card number with a wrong check digit', async () => {
    const { payBill } = await createUserWithBill();

    expect((await payBill(30_000, '4242424242424241')).body.code).toBe('card_number_invalid');
  });

  it('rejects the same item twice, whatever the case of its refId', async () => {
    const { user, bill } = await createUserWithBill();
    const items = [createBillItem(bill), createBillItem({ ...bill, id: bill.id.toUpperCase() })];

    expect((await user.post('/payments', createPaymentRequest(items))).status).toBe(400);
  });

  it("rejects another user's bill", async () => {
    const { bill } = await createUserWithBill();
    const otherUser = await server.signIn();
    const request = createPaymentRequest([createBillItem(bill)]);

    expect((await otherUser.post('/payments', request)).status).toBe(404);
  });

  it('rejects a bill that is already paid', async () => {
    const { payBill } = await createUserWithBill();
    await payBill();

    expect((await payBill()).body).toMatchObject({ status: 409, code: 'item_already_paid' });
  });
});
