import type { Database } from '../../database/database.js';
import { ApiError } from '../../errors/api-error.js';
import type { AgencyId } from '../../schemas/agencies.js';
import { groupBy } from '../../utils/group-by.js';
import type { CreditResult } from './gateway.js';
import type { PaymentKind, RequestedItem } from './schemas.js';

export interface PaymentScope {
  /** A transaction, when debts are checked under their locks and when a payment is applied. */
  database: Database;
  userId: string;
  now: Date;
}

interface ItemDetails {
  agency: AgencyId;
  /** What the gateway credits. */
  agencyReference: string;
  /** The agency's identifier of the debt to lock, or null when the item is not a debt. */
  debtReference: string | null;
  /** The account number, plate or name that the receipt shows. */
  subject: string | null;
  isPartial: boolean;
}

export type PricedItem = RequestedItem & ItemDetails;

export interface PaidItem extends RequestedItem {
  result: CreditResult;
}

/** The rules of one payment kind. An item's `refId` is the `id` of its record. */
export interface PaymentHandler<PayableRecord extends { id: string } = { id: string }> {
  /** Returns at least those of `refIds` that the user may pay. For a debt it reads MySQL only. */
  loadRecords(scope: PaymentScope, refIds: string[]): Promise<PayableRecord[]>;
  /** Throws an ApiError unless `item.amountFils` is payable for `record`. */
  validateItem(item: RequestedItem, record: PayableRecord, now: Date): ItemDetails;
  /** Stores the effect of the paid items. It runs once, in the transaction that ends the payment. */
  applyPayment?(scope: PaymentScope, items: PaidItem[]): Promise<void>;
}

export class PaymentHandlerRegistry {
  private readonly handlers = new Map<PaymentKind, PaymentHandler>();

  add<PayableRecord extends { id: string }>(
    kind: PaymentKind,
    handler: PaymentHandler<PayableRecord>,
  ): void {
    this.handlers.set(kind, handler);
  }

  /** Validates `items` with one load per kind, and keeps their order. */
  async priceItems(scope: PaymentScope, items: RequestedItem[]): Promise<PricedItem[]> {
    const recordsByKind = new Map<PaymentKind, { id: string }[]>();
    for (const [kind, kindItems] of groupBy(items, (item) => item.kind)) {
      const refIds = kindItems.map((item) => item.refId);
      recordsByKind.set(kind, await this.getHandler(kind).loadRecords(scope, refIds));
    }
    return items.map((item) => {
      const record = recordsByKind.get(item.kind)?.find(({ id }) => id === item.refId);
      if (!record) {
        throw new ApiError('not_found', `The user has no ${item.kind} with refId ${item.refId}`);
      }
      return { ...item, ...this.getHandler(item.kind).validateItem(item, record, scope.now) };
    });
  }

  async applyItems(scope: PaymentScope, items: PaidItem[]): Promise<void> {
    for (const [kind, kindItems] of groupBy(items, (item) => item.kind)) {
      await this.getHandler(kind).applyPayment?.(scope, kindItems);
    }
  }

  private getHandler(kind: PaymentKind): PaymentHandler {
    const handler = this.handlers.get(kind);
    if (!handler) {
      throw new ApiError('validation_failed', `No payment handler accepts kind ${kind}`);
    }
    return handler;
  }
}
