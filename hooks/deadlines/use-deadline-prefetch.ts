import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import type { QueryState } from '@/types/query-state';

/** Keeps the whole list readable offline. It makes a request only when Home reports a change. */
export function useDeadlinePrefetch(homeQuery: QueryState<Schema<'Home'>>): void {
  const { api, queryClient } = useDependencies();
  const currentHash = homeQuery.data?.deadlineListHash;

  useEffect(() => {
    const options = api.queryOptions('get', '/deadlines', {}, { staleTime: 0 });
    const cachedList = queryClient.getQueryData<Schema<'DeadlineList'>>(options.queryKey);
    if (currentHash && currentHash !== cachedList?.hash) {
      void queryClient.prefetchQuery(options);
    }
    // Each load of Home changes dataUpdatedAt, which repeats a request that failed.
  }, [api, queryClient, currentHash, homeQuery.dataUpdatedAt]);
}
