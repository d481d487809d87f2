import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { serializeCache } from './cache-serializer';

export const CACHE_STORAGE_KEY = 'liwan.query-cache';

const WRITE_DELAY_MS = 500;

/**
 * Writes at most once per WRITE_DELAY_MS, and drops a queued write when `stopSignal` aborts. The
 * library's own persister cannot drop one, and stops writing when the phone's clock is set back.
 */
export function createCachePersister(stopSignal: AbortSignal): Persister {
  let latestClient: PersistedClient;
  let timer: ReturnType<typeof setTimeout> | undefined;
  stopSignal.addEventListener('abort', () => clearTimeout(timer));

  function writeCache(): void {
    timer = undefined;
    void AsyncStorage.setItem(CACHE_STORAGE_KEY, serializeCache(latestClient));
  }

  return {
    persistClient(client) {
      latestClient = client;
      timer ??= setTimeout(writeCache, WRITE_DELAY_MS);
    },
    async restoreClient() {
      const storedValue = await AsyncStorage.getItem(CACHE_STORAGE_KEY);
      return storedValue ? (JSON.parse(storedValue) as PersistedClient) : undefined;
    },
    removeClient: () => AsyncStorage.removeItem(CACHE_STORAGE_KEY),
  };
}
