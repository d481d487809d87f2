import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { PUBLIC_QUERY, TRANSIENT_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import { getMonthOfDate } from '@/utils/city-date';
import { useToday } from '../use-now';

/** Reads the events of `date`'s month. Only the current month is stored for offline reading. */
export function useMonthEvents(
  date: string,
): UseQueryResult<{ items: Schema<'CityEvent'>[] }, unknown> {
  const { api } = useDependencies();
  const currentMonth = getMonthOfDate(useToday());
  const month = getMonthOfDate(date);
  const cacheOptions = month === currentMonth ? PUBLIC_QUERY : TRANSIENT_QUERY;
  return useQuery(
    api.queryOptions('get', '/events', { params: { query: { month } } }, cacheOptions),
  );
}
