import { randomUUID } from 'node:crypto';
import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';
import type { Schema } from '@/types/api';
import type { BackendUser, TemporaryBackend } from './temporary-backend';

interface NewPayment {
  items: Schema<'PaymentRequest'>['items'];
  id?: string;
  cardNumber?: string;
}

/** Pays as `user` without the app, as another device would. */
export function payThroughApi(
  backend: TemporaryBackend,
  user: BackendUser,
  { items, id = randomUUID(), cardNumber = TEST_CARD_NUMBERS.succeeds }: NewPayment,
): Promise<Schema<'Payment'>> {
  const card = { number: cardNumber, expiryMonth: 12, expiryYear: 2039, cvc: '123' };
  return backend.callApi(user, 'POST', '/payments', { id, items, card });
}
