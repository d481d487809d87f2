import type { Schema } from '@/types/api';
import { joinDetails } from './characters';
import type { CheckoutItem } from './checkout-items';

export type FineDisplayStatus = Schema<'Fine'>['status'] | 'overdue';

export function getFineDisplayStatus(fine: Schema<'Fine'>, today: string): FineDisplayStatus {
  return fine.status === 'open' && fine.dueDate < today ? 'overdue' : fine.status;
}

export function createFineCheckoutItem(fine: Schema<'Fine'>): CheckoutItem {
  return {
    kind: 'fine',
    refId: fine.id,
    amountFils: fine.amountFils,
    agency: 'police',
    subject: joinDetails(fine.plate, fine.number),
    isPartial: false,
  };
}
