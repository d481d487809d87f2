import { createStore, type StoreApi } from 'zustand';
import type { Schema } from '@/types/api';

/** The typed amount of each selected bill, by selection key. */
type BillSelection = Record<string, string | undefined>;
export type BillSelectionStore = StoreApi<BillSelection>;

export function createBillSelectionStore(): BillSelectionStore {
  return createStore<BillSelection>(() => ({}));
}

/** Includes the balance, so that a payment or any other change of it deselects the bill. */
export function getSelectionKey(bill: Schema<'Bill'>): string {
  return `${bill.id}:${bill.amountDueFils}`;
}
