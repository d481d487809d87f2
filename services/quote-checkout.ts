import type { Schema } from '@/types/api';
import { openCheckout } from './checkout';

/** Opens the Payment screen for a renewal, parking or trade name quote. */
export function openQuoteCheckout(quote: Schema<'Quote'>): void {
  const { id, kind, agency, subject, amountFils } = quote;
  openCheckout([{ kind, refId: id, agency, subject, amountFils, isPartial: false }]);
}
