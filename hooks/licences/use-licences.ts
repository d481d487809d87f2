import type { UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { useIdentityQuery } from '../identity/use-identity-query';

export function useLicences(): UseQueryResult<{ items: Schema<'Licence'>[] }, unknown> {
  const { api } = useDependencies();
  return useIdentityQuery(api.queryOptions('get', '/licences'));
}
