import { randomUUID } from 'node:crypto';
import type { CreditResult } from '../../../src/modules/payments/gateway.js';
import type { PaymentFailureCode } from '../../../src/modules/payments/schemas.js';
import type { GatewayQuote } from '../../../src/modules/quotes/gateway.js';
import type { QuotedService } from '../../../src/modules/quotes/schemas.js';
import { addMilliseconds, MINUTE_MS } from '../../../src/utils/time.js';
import type { CreditHandler, Simulator } from '../simulator.js';

export const QUOTE_VALIDITY_MS = 15 * MINUTE_MS;

/** `Subject` is a JSON value that describes what was quoted, as it stood at the time. */
interface QuoteRules<Subject> extends QuotedService {
  /** Returns why the quote must be declined, if `subject` has changed since it was issued. */
  findFailure(subject: Subject): PaymentFailureCode | null;
  applyCredit(subject: Subject): CreditResult;
}

interface IssuedQuote<Subject> extends GatewayQuote {
  subject: Subject;
  isPaid: boolean;
}

/** Accepts the credits for one service's quotes, and returns the function that issues a quote. */
export function registerQuotedService<Subject>(
  simulator: Simulator,
  { kind, agency, findFailure, applyCredit }: QuoteRules<Subject>,
): (subject: Subject, amountFils: number) => GatewayQuote {
  const quotes = simulator.getTable<IssuedQuote<Subject>>(`${agency}_${kind}_quotes`);

  const handleCredit: CreditHandler = ({ agencyReference, amountFils }) => {
    const quote = quotes.get(agencyReference);
    if (!quote || new Date(quote.expiresAt) <= simulator.clock.now()) {
      return { failureCode: 'item_unavailable' };
    }
    if (quote.amountFils !== amountFils) {
      return { failureCode: 'amount_changed' };
    }
    const failureCode = quote.isPaid ? 'item_already_paid' : findFailure(quote.subject);
    if (failureCode) {
      return { failureCode };
    }
    return {
      applyCredit: () => {
        quotes.set(agencyReference, { ...quote, isPaid: true });
        return applyCredit(quote.subject);
      },
    };
  };

  // Two agencies serve kind renewal, so the other one's credits go to its handler.
  const handleOtherCredit = simulator.creditHandlers.get(kind) ?? handleCredit;
  simulator.creditHandlers.set(kind, (credit) =>
    credit.agency === agency ? handleCredit(credit) : handleOtherCredit(credit),
  );

  return (subject, amountFils) => {
    const expiresAt = addMilliseconds(simulator.clock.now(), QUOTE_VALIDITY_MS).toISOString();
    const quote = { agencyReference: `quote-${randomUUID()}`, amountFils, expiresAt };
    quotes.set(quote.agencyReference, { ...quote, subject, isPaid: false });
    return quote;
  };
}
