import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { TRANSIENT_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import { useDebouncedValue } from '../use-debounced-value';

/** Searches by building code or text as the user types. It has no data while `text` is blank. */
export function useAddressSearch(
  text: string,
): UseQueryResult<{ items: Schema<'Address'>[] }, unknown> {
  const { api } = useDependencies();
  const query = useDebouncedValue(text.trim());
  const enabled = query !== '';
  return useQuery(
    api.queryOptions(
      'get',
      '/addresses',
      { params: { query: { query } } },
      { ...TRANSIENT_QUERY, enabled, placeholderData: enabled ? keepPreviousData : undefined },
    ),
  );
}
