import { createPaymentRequest } from '../support/payments.js';

/** A donation is the payment that needs no preparation and locks no debt. */
export function createDonationRequest(cardNumber?: string) {
  return createPaymentRequest(
    [{ kind: 'donation', refId: 'charity_a', amountFils: 5000 }],
    cardNumber,
  );
}
