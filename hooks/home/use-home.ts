import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

export function useHome({ isEnabled = true } = {}): UseQueryResult<Schema<'Home'>, unknown> {
  const { api } = useDependencies();
  // Every open app reads Home, so it does not poll during an agency's outage as other queries do.
  return useQuery(
    api.queryOptions('get', '/home', {}, { enabled: isEnabled, refetchInterval: false }),
  );
}

/** Null for a guest, and until Home has loaded once. */
export function useUser(): Schema<'User'> | null {
  return useHome().data?.user ?? null;
}
