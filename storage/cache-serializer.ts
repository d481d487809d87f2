import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { paths } from '@/types/api.generated';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Keeps the stored value under 1 MB. Android's AsyncStorage cannot read one of about 2 MB. */
const MAX_TOTAL_BYTES = 900_000;

/**
 * What must be readable offline, in ascending priority; every other query ranks below these.
 * Prayer times rank lowest because each month adds a query. Visas and contracts need `/home`.
 */
const ESSENTIAL_PATHS: (keyof paths)[] = [
  '/prayer-times',
  '/deadlines',
  '/tenancy-contracts',
  '/visas',
  '/bills',
  '/home',
];

function getPriority({ queryKey: [, path] }: PersistedQuery): number {
  return ESSENTIAL_PATHS.findIndex((essentialPath) => essentialPath === path);
}

function compareByPriorityThenRecency(first: PersistedQuery, second: PersistedQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** A failed refetch keeps its earlier data, which is restored without the error. */
function removeError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Opening a list refetches every restored page, one request after another. */
function keepFirstPage(query: PersistedQuery): PersistedQuery {
  if (query.queryType !== 'infinite') {
    return query;
  }
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

function limitCacheSize(queries: PersistedQuery[]): PersistedQuery[] {
  const encoder = new TextEncoder();
  const keptQueries: PersistedQuery[] = [];
  let remainingBytes = MAX_TOTAL_BYTES;
  for (const query of [...queries].sort(compareByPriorityThenRecency)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      keptQueries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return keptQueries;
}

export function serializeCache(client: PersistedClient): string {
  const queries = limitCacheSize(client.clientState.queries.map(removeError).map(keepFirstPage));
  // Mutations are never stored: one could hold a card, and must not be replayed.
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
