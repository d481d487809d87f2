import { QueryCache, QueryClient, type Query, type QueryFilters } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { reportOutages } from '@/stores/outage-store';
import type { Schema } from '@/types/api';
import { ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPublic?: boolean; isTransient?: boolean; requiresIdentity?: boolean };
  }
}

const OUTAGE_RETRY_INTERVAL_MS = 6 * SECOND_MS;

/** Options for data that is equal for every user: it outlives sign-out and is not refetched by writes. */
export const PUBLIC_QUERY = { meta: { isPublic: true } };

/** Options for a search or look-up, whose keys are unbounded: it is not stored on the phone. */
export const TRANSIENT_QUERY = { meta: { isTransient: true }, gcTime: 5 * MINUTE_MS };

/** Phone state needs no network, is never stored, and is not refetched by writes. */
export const DEVICE_QUERY = {
  ...TRANSIENT_QUERY,
  meta: { isTransient: true, isPublic: true },
  networkMode: 'always',
} as const;

/** Options for the records that an agency holds under the user's verified ID. */
export const IDENTITY_QUERY = { meta: { requiresIdentity: true } };

export const IDENTITY_QUERY_FILTER: QueryFilters = {
  predicate: (query) => query.meta?.requiresIdentity === true,
};

export const PERSONAL_QUERY_FILTER: QueryFilters = { predicate: (query) => !query.meta?.isPublic };

export function isPersistedQuery(query: Query): boolean {
  return query.state.data !== undefined && !query.meta?.isTransient;
}

/** `outcome` is a request's error, or its response body. */
export function listUnavailableAgencies(outcome: unknown): Schema<'GatewayTarget'>[] {
  if (outcome instanceof ApiError) {
    return outcome.problem.agency ? [outcome.problem.agency] : [];
  }
  return (outcome as Partial<Schema<'BillList'>> | undefined)?.unavailableAgencies ?? [];
}

export function createQueryClient(): QueryClient {
  function recordOutages(outcome: unknown, query: { queryHash: string }): void {
    reportOutages(query.queryHash, listUnavailableAgencies(outcome));
  }

  return new QueryClient({
    queryCache: new QueryCache({ onSuccess: recordOutages, onError: recordOutages }),
    defaultOptions: {
      queries: {
        staleTime: 10 * SECOND_MS,
        // Any finite value would need a timer, and one above 24.8 days overflows.
        gcTime: Infinity,
        // A failure falls back to the cache at once.
        retry: false,
        refetchInterval: ({ state }) =>
          listUnavailableAgencies(state.error ?? state.data).length > 0 && OUTAGE_RETRY_INTERVAL_MS,
      },
      // A write fails at once without a network; it is never queued, and its input is not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
