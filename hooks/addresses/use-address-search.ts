import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { usePublicSearch } from '../use-public-search';

/** Searches by building code or text as the user types. It has no data while `text` is blank. */
export function useAddressSearch(
  text: string,
): UseQueryResult<{ items: Schema<'Address'>[] }, unknown> {
  const { api } = useDependencies();
  const { query, options } = usePublicSearch(text);
  return useQuery({
    ...api.queryOptions('get', '/addresses', { params: { query: { query } } }),
    ...(query === '' ? { enabled: false } : options),
  });
}
