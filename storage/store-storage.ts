import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

export const STORE_KEY_PREFIX = 'liwan.store.';

const valueByKey = new Map<string, string | null>();

/**
 * Writes to AsyncStorage and reads from a copy in memory, so that a store which a screen imports
 * after start-up has its stored state on the first render.
 */
export const storeStorage: StateStorage = {
  getItem: (key) => valueByKey.get(key) ?? null,
  setItem(key, value) {
    valueByKey.set(key, value);
    return AsyncStorage.setItem(key, value);
  },
  removeItem(key) {
    valueByKey.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

export async function loadStoreStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(STORE_KEY_PREFIX)),
  );
  valueByKey.clear();
  for (const [key, value] of entries) {
    valueByKey.set(key, value);
  }
}

export function listStoreKeys(): string[] {
  return [...valueByKey.keys()];
}
