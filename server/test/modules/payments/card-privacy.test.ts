import { beforeAll, describe, expect, it } from 'vitest';
import { TEST_CARD_NUMBERS } from '../../../dev/test-cards.js';
import {
  createBillItem,
  createLinkedBill,
  createPaymentRequest,
  reconcilePayments,
} from '../../support/payments.js';
import { searchDatabase } from '../../support/search-database.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const user = await server.signIn();

const CARD_NUMBER = '5555 5555 5555 4444';
/** The first 12 digits of each card used here, with or without separators. */
const CARD_NUMBER_PATTERN = /5555\D?5555\D?5555|4000\D?0000\D?0000/;
/** The leading zero keeps it apart from counts and durations. */
const CVC = '073';
/** The CVC on its own, and not within an id or a timestamp. */
const CVC_PATTERN = /(^|[\s"'=])073\b/;

async function payNewBill(cardFields = {}) {
  const request = createPaymentRequest([createBillItem(await createLinkedBill(server, user))]);
  const card = { ...request.card, number: CARD_NUMBER, cvc: CVC, ...cardFields };
  return (await user.post('/payments', { ...request, card })).body.status;
}

async function payDuringFault(mode) {
  server.simulator.faults.set('payments', { mode });
  return payNewBill().finally(() => server.simulator.faults.clear());
}

describe('after a payment with each outcome', () => {
  beforeAll(async () => {
    expect(await payNewBill()).toBe('succeeded');
    expect(await payNewBill({ number: TEST_CARD_NUMBERS.declined })).toBe('failed');
    expect(await payNewBill({ number: '5555555555554445' })).toBe(422);
    expect(await payNewBill({ expiryMonth: 13 })).toBe(400);
    expect(await payDuringFault('reject_credit')).toBe('refunded');
    expect(await payDuringFault('drop_response')).toBe('pending');
    await reconcilePayments(server);
    expect(await payDuringFault('invalid_body')).toBe('pending');
  });

  it("finds the card's last four digits on the payment alone", async () => {
    expect(await searchDatabase(server.database, /^4444$/)).toEqual(['payments.card_last4']);
  });

  describe.each([
    ['card number', CARD_NUMBER_PATTERN],
    ['CVC', CVC_PATTERN],
  ])('the %s', (_name, pattern) => {
    it('is in no table', async () => {
      expect(await searchDatabase(server.database, pattern)).toEqual([]);
    });

    it('is in no log line', () => {
      const log = server.logLines.join('');

      expect(log).toContain('gateway call failed');
      expect(log).not.toMatch(pattern);
    });
  });
});
