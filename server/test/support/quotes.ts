import type { Quote } from '../../src/modules/quotes/schemas.js';
import { createPaymentRequest } from './payments.js';
import type { TestUser } from './test-server.js';

export function payQuote(user: TestUser, { id, kind, amountFils }: Quote) {
  return user.post('/payments', createPaymentRequest([{ kind, refId: id, amountFils }]));
}
