import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { PUBLIC_QUERY, TRANSIENT_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import { useDebouncedValue } from '../use-debounced-value';
import { useIsOnline } from '../use-is-online';

type TradeActivitiesQuery = UseQueryResult<{ items: Schema<'TradeActivity'>[] }, unknown>;

export function useTradeActivities(searchText: string): TradeActivitiesQuery {
  const { api } = useDependencies();
  const query = useDebouncedValue(searchText.trim());
  const isOnline = useIsOnline();
  return useQuery({
    ...api.queryOptions('get', '/trade-activities', { params: { query: { query } } }),
    ...(query === '' ? PUBLIC_QUERY : TRANSIENT_QUERY),
    // Offline, the previous results would stay on screen as if they matched.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
