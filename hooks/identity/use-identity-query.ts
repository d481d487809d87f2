import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getErrorCode } from '@/services/api-error';
import { IDENTITY_QUERY } from '@/services/query-client';
import { useHome } from '../home/use-home';

/** A query that is disabled until the user has verified an ID. */
export function useIdentityQuery<Data, QueryError, Key extends QueryKey>(
  options: UseQueryOptions<Data, QueryError, Data, Key>,
): UseQueryResult<Data, QueryError> {
  const { data: home, refetch: refetchHome } = useHome();
  const isVerified = home?.user?.isIdentityVerified === true;
  const query = useQuery({ ...options, ...IDENTITY_QUERY, enabled: isVerified });
  const isForbidden = getErrorCode(query.error) === 'forbidden';

  // A 403 means that the ID has moved to another account since Home was loaded.
  useEffect(() => {
    if (isForbidden) {
      void refetchHome();
    }
  }, [isForbidden, refetchHome]);

  return query;
}
