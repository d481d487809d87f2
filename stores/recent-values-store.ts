import { createPersistedStore } from './persisted-store';

const MAX_RECENT_VALUES = 5;

interface RecentValues {
  serviceIds: string[];
  parkingZones: string[];
  trackingNumbers: string[];
}

/** Each list is newest first. */
export const recentValuesStore = createPersistedStore<RecentValues>('personal', 'recent-values', {
  serviceIds: [],
  parkingZones: [],
  trackingNumbers: [],
});

export function addRecentValue(listName: keyof RecentValues, value: string): void {
  recentValuesStore.setState((state) => ({
    [listName]: [...new Set([value, ...state[listName]])].slice(0, MAX_RECENT_VALUES),
  }));
}
