import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { getPushToken } from '@/services/push/push-token';
import type { Schema } from '@/types/api';
import { markFollowedFlights, type Flight } from '@/utils/flights';
import { usePublicSearch } from '../use-public-search';

export const FOLLOWED_FLIGHTS_QUERY_KEY = ['push', 'flights'];

/** The board, with the flights that this phone follows first. */
export function useFlights(
  direction: Schema<'FlightDirection'>,
  searchText: string,
): UseQueryResult<{ items: Flight[] }, unknown> {
  const { api, client } = useDependencies();
  const { query, options } = usePublicSearch(searchText);
  const { data: followedFlights } = useQuery({
    queryKey: FOLLOWED_FLIGHTS_QUERY_KEY,
    queryFn: () =>
      getResponseBody(
        client.GET('/push/{token}/flights', { params: { path: { token: getPushToken() } } }),
      ),
  });

  return useQuery({
    ...api.queryOptions('get', '/flights', { params: { query: { direction, query } } }),
    ...options,
    select: ({ items }) => ({ items: markFollowedFlights(items, followedFlights?.items ?? []) }),
  });
}
