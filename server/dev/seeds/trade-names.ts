import { randomUUID } from 'node:crypto';
import { createPayment } from '../../src/modules/payments/create-payment.js';
import { normalizePaymentRequest } from '../../src/modules/payments/normalize-request.js';
import { checkTradeName } from '../../src/modules/trade-names/service.js';
import { getTestUserId, type Seed } from '../seed-test-logins.js';
import { TEST_CARD_NUMBERS } from '../test-cards.js';
import { TEST_LOGINS } from '../test-logins.js';

const RESERVED_NAMES = [
  { nameAr: 'مخبز الزعفران', nameEn: 'Saffron Bakery', activityCode: '107101' },
  { nameAr: 'مقهى نسيم الخور', nameEn: 'Creek Breeze Cafe', activityCode: '563001' },
];

const CARD = { number: TEST_CARD_NUMBERS.succeeds, expiryMonth: 12, expiryYear: 2099, cvc: '123' };

const seedTradeNames: Seed = async ({ app }) => {
  const userId = getTestUserId(TEST_LOGINS.businessOwner);
  for (const name of RESERVED_NAMES) {
    const { quote } = await checkTradeName(app.dependencies, userId, name);
    if (!quote) {
      throw new Error(`The simulator rejected the seeded nameEn ${name.nameEn}`);
    }
    const items = [{ kind: quote.kind, refId: quote.id, amountFils: quote.amountFils }];
    const request = normalizePaymentRequest(userId, { id: randomUUID(), items, card: CARD });
    await createPayment(app.dependencies, app.paymentHandlers, request);
  }
};

export default seedTradeNames;
