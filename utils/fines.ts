import type { Schema } from '@/types/api';
import type { CheckoutItem } from './checkout-items';

export type FineDisplayStatus = Schema<'Fine'>['status'] | 'overdue';

export function getFineDisplayStatus(fine: Schema<'Fine'>, today: string): FineDisplayStatus {
  return fine.status === 'open' && fine.dueDate < today ? 'overdue' : fine.status;
}

export function createFineCheckoutItem({
  id,
  amountFils,
  plate,
}: Pick<Schema<'Fine'>, 'id' | 'amountFils' | 'plate'>): CheckoutItem {
  return {
    kind: 'fine',
    refId: id,
    amountFils,
    agency: 'police',
    subject: plate,
    isPartial: false,
  };
}
