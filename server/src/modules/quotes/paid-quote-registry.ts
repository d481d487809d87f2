import type { CreditResult } from '../payments/gateway.js';
import type { PaymentScope } from '../payments/handler-registry.js';
import type { StoredQuote } from './repository.js';
import type { QuotedService } from './schemas.js';

/** Stores the effect of a paid quote. It runs once, in the transaction that ends the payment. */
export type PaidQuoteHandler = (
  scope: PaymentScope,
  quote: StoredQuote,
  result: CreditResult,
) => Promise<void>;

function formatServiceKey({ kind, agency }: QuotedService): string {
  return `${kind}:${agency}`;
}

export class PaidQuoteHandlerRegistry {
  private readonly handlers = new Map<string, PaidQuoteHandler>();

  add(service: QuotedService, handler: PaidQuoteHandler): void {
    this.handlers.set(formatServiceKey(service), handler);
  }

  async applyQuote(scope: PaymentScope, quote: StoredQuote, result: CreditResult): Promise<void> {
    await this.handlers.get(formatServiceKey(quote))?.(scope, quote, result);
  }
}
