import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { TRANSIENT_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import type { Coordinates } from '@/types/map';
import { usePublicSearch } from '../use-public-search';

type Street = Schema<'Street'>;

export function useStreets(searchText: string): UseQueryResult<{ items: Street[] }, unknown> {
  const { api } = useDependencies();
  const { query, options } = usePublicSearch(searchText);
  return useQuery({
    ...api.queryOptions('get', '/streets', { params: { query: { query } } }),
    ...options,
  });
}

export function useNearestStreet(
  position: Coordinates,
): UseQueryResult<{ street: Street | null }, unknown> {
  const { api } = useDependencies();
  return useQuery(
    api.queryOptions('get', '/streets/nearest', { params: { query: position } }, TRANSIENT_QUERY),
  );
}
