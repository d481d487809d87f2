import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getErrorCode } from '@/services/api-error';
import { useHome } from '../home/use-home';

/** A query that needs a verified ID. It waits for one, and drops its data once the ID is lost. */
export function useIdentityQuery<Data, QueryError, Key extends QueryKey>(
  options: UseQueryOptions<Data, QueryError, Data, Key>,
): UseQueryResult<Data, QueryError> {
  const queryClient = useQueryClient();
  const { data: home, refetch: refetchHome } = useHome();
  const isVerified = home?.user?.isIdentityVerified;
  const query = useQuery({ ...options, enabled: isVerified === true });
  const isForbidden = getErrorCode(query.error) === 'forbidden';
  const hasObsoleteResult = isVerified === false && !query.isPending;

  // A 403 means that the ID has moved to another account since Home was loaded.
  useEffect(() => {
    if (isForbidden) {
      void refetchHome();
    }
  }, [isForbidden, refetchHome]);

  useEffect(() => {
    if (hasObsoleteResult) {
      void queryClient.resetQueries({ queryKey: options.queryKey });
    }
  }, [hasObsoleteResult, queryClient, options.queryKey]);

  return query;
}
