import type { UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { useIdentityQuery } from '../identity/use-identity-query';

export type VisaRelation = Schema<'Visa'>['relation'];

/** Both relations share one query, so opening either stores both for offline use. */
export function useVisas(
  relation: VisaRelation,
): UseQueryResult<{ items: Schema<'Visa'>[] }, unknown> {
  const { api } = useDependencies();
  return useIdentityQuery({
    ...api.queryOptions('get', '/visas'),
    select: ({ items }) => ({ items: items.filter((visa) => visa.relation === relation) }),
  });
}
