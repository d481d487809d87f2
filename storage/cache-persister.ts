import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export const CACHE_STORAGE_KEY = 'liwan.query-cache';

/** At most 1 MB of Arabic text. Android's AsyncStorage cannot read a value of about 2 MB. */
const MAX_CACHE_CHARACTERS = 500_000;
const WRITE_DELAY_MS = 500;

/** A failed refetch keeps its earlier data, which is restored without the error. */
function removeError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Drops the largest queries until the rest fit. */
function limitCacheSize(queries: PersistedQuery[]): PersistedQuery[] {
  const entries = queries
    .map((query) => ({ query, characterCount: JSON.stringify(query).length }))
    .sort((first, second) => first.characterCount - second.characterCount);
  const keptQueries: PersistedQuery[] = [];
  let totalCharacterCount = 0;
  for (const { query, characterCount } of entries) {
    totalCharacterCount += characterCount;
    if (totalCharacterCount <= MAX_CACHE_CHARACTERS) {
      keptQueries.push(query);
    }
  }
  return keptQueries;
}

function serializeCache(client: PersistedClient): string {
  const queries = limitCacheSize(client.clientState.queries.map(removeError));
  // Mutations are never stored: one could hold a card, and must not be replayed.
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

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
