import { randomBytes } from 'node:crypto';
import type { Charge, ChargeResult } from '../../../src/modules/payments/gateway.js';
import type { Card, PaymentFailureCode } from '../../../src/modules/payments/schemas.js';
import { getMonthOfDate } from '../../../src/utils/city-date.js';
import { TEST_CARD_NUMBERS } from '../../test-cards.js';
import type { Simulator } from '../simulator.js';

function findCardFailure(card: Card, today: string): PaymentFailureCode | null {
  if (`${card.expiryYear}-${String(card.expiryMonth).padStart(2, '0')}` < getMonthOfDate(today)) {
    return 'card_expired';
  }
  if (card.number === TEST_CARD_NUMBERS.declined) {
    return 'card_declined';
  }
  return card.number === TEST_CARD_NUMBERS.insufficientFunds ? 'insufficient_funds' : null;
}

function createDecline(failureCode: PaymentFailureCode): ChargeResult {
  return { status: 'declined', failureCode, processorRef: null, creditResults: [] };
}

/** Checks the card and every credit before it applies any, so a charge is all or nothing. */
export function processCharge(simulator: Simulator, { card, credits }: Charge): ChargeResult {
  const cardFailure = findCardFailure(card, simulator.getToday());
  if (cardFailure) {
    return createDecline(cardFailure);
  }

  const acceptedCredits = [];
  for (const credit of credits) {
    const decision = simulator.creditHandlers.get(credit.kind)?.(credit);
    if (!decision || 'failureCode' in decision) {
      return createDecline(decision?.failureCode ?? 'item_unavailable');
    }
    acceptedCredits.push(decision);
  }

  const processorRef = `ch_${randomBytes(10).toString('hex')}`;
  const targets = ['payments' as const, ...credits.map((credit) => credit.agency)];
  if (targets.some((target) => simulator.faults.get(target)?.mode === 'reject_credit')) {
    return { status: 'refunded', failureCode: 'agency_rejected', processorRef, creditResults: [] };
  }
  const creditResults = acceptedCredits.map(({ applyCredit }) => applyCredit());
  return { status: 'succeeded', failureCode: null, processorRef, creditResults };
}
