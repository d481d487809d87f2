import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { IDENTITY_QUERY_FILTER } from '@/services/query-client';
import { useUser } from '../home/use-home';

/** Removes every official record from the phone once the ID has expired or moved to another account. */
export function useIdentityCacheReset(): void {
  const queryClient = useQueryClient();
  const isUnverified = useUser()?.isIdentityVerified === false;

  useEffect(() => {
    if (isUnverified) {
      void queryClient.resetQueries(IDENTITY_QUERY_FILTER);
    }
  }, [isUnverified, queryClient]);
}
