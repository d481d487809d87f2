import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';
import { usePublicSearch } from '../use-public-search';

type TradeActivitiesQuery = UseQueryResult<{ items: Schema<'TradeActivity'>[] }, unknown>;

export function useTradeActivities(searchText: string): TradeActivitiesQuery {
  const { api } = useDependencies();
  const { query, options } = usePublicSearch(searchText);
  return useQuery(
    api.queryOptions('get', '/trade-activities', { params: { query: { query } } }, options),
  );
}
