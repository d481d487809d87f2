import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { APP_VERSION } from '@/constants/config';
import { createCachePersister } from '@/storage/cache-persister';
import { isPersistedQuery, PERSONAL_QUERY_FILTER } from './query-client';

/** Mirrors the query cache to storage, for one owner: a user, or null for a guest. */
export class OfflineCache {
  private readonly queryClient: QueryClient;
  private savingController = new AbortController();

  constructor(queryClient: QueryClient) {
    this.queryClient = queryClient;
  }

  async restoreCache(userId: string | null): Promise<void> {
    const options = this.replacePersister(userId);
    await persistQueryClientRestore(options).catch(() => {
      // The library has removed the unreadable cache, so the app starts with an empty one.
    });
    this.startSaving(options);
  }

  /** Removes the previous owner's data from memory and storage. */
  async changeOwner(userId: string | null): Promise<void> {
    const options = this.replacePersister(userId);
    this.queryClient.removeQueries({ ...PERSONAL_QUERY_FILTER, type: 'inactive' });
    void this.queryClient.resetQueries(PERSONAL_QUERY_FILTER);
    this.startSaving(options);
    await Promise.all([options.persister.removeClient(), persistQueryClientSave(options)]);
  }

  stopSaving(): void {
    this.savingController.abort();
  }

  /** The library's own subscription would rewrite the whole cache after every push poll. */
  private startSaving(options: PersistQueryClientOptions): void {
    const unsubscribe = this.queryClient.getQueryCache().subscribe(({ type, query }) => {
      if ((type === 'updated' || type === 'removed') && !query.meta?.isTransient) {
        void persistQueryClientSave(options);
      }
    });
    this.savingController.signal.addEventListener('abort', unsubscribe);
  }

  private replacePersister(userId: string | null): PersistQueryClientOptions {
    this.stopSaving();
    this.savingController = new AbortController();
    return {
      queryClient: this.queryClient,
      persister: createCachePersister(this.savingController.signal),
      // A cache from another app version or another owner is discarded.
      buster: `${APP_VERSION}:${userId ?? 'guest'}`,
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
    };
  }
}
