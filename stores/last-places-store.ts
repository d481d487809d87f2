import type { PlaceType } from '@/constants/place-types';
import type { Schema } from '@/types/api';
import { createPersistedStore } from './persisted-store';

const MAX_PLACES_PER_LIST = 100;

export type PlaceListKey = PlaceType | `${PlaceType}:open24h`;

type LastPlaces = Partial<Record<PlaceListKey, { items: Schema<'Place'>[]; updatedAt: number }>>;

/** The latest results of each list. They are personal, because they show where the user was. */
export const lastPlacesStore = createPersistedStore<LastPlaces>('personal', 'last-places', {});

export function saveLastPlaces(
  key: PlaceListKey,
  items: Schema<'Place'>[],
  updatedAt: number,
): void {
  lastPlacesStore.setState({ [key]: { items: items.slice(0, MAX_PLACES_PER_LIST), updatedAt } });
}
