import type { PlaceType } from '@/constants/place-types';
import type { Schema } from '@/types/api';
import { createPersistedStore } from './persisted-store';

const MAX_PLACES_PER_LIST = 100;

export type PlaceListKey = PlaceType | `${PlaceType}:open24h`;

type LastPlaces = Partial<Record<PlaceListKey, { items: Schema<'Place'>[]; updatedAt: number }>>;

/** The latest results of each list. They are personal, because they show the user's district. */
export const lastPlacesStore = createPersistedStore<LastPlaces>('personal', 'last-places', {});

export function saveLastPlaces(
  key: PlaceListKey,
  places: Schema<'Place'>[],
  updatedAt: number,
): void {
  // The user's position could be derived from the order by distance, so that order is not stored.
  const items = places
    .slice(0, MAX_PLACES_PER_LIST)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  lastPlacesStore.setState({ [key]: { items, updatedAt } });
}
