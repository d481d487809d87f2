import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DAY_MS } from '@/constants/time';
import { useDependencies } from '@/context/dependencies';
import { PUBLIC_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import { addMonthsToDate, getMonthOfDate } from '@/utils/city-date';
import { useToday } from '../use-now';

type PrayerDay = Schema<'PrayerDay'>;

/** Reads the timetable of the month that contains `date`. */
export function usePrayerMonth(
  date: string,
  enabled = true,
): UseQueryResult<{ items: PrayerDay[] }, unknown> {
  const { api } = useDependencies();
  const params = { query: { month: getMonthOfDate(date) } };
  return useQuery(
    api.queryOptions(
      'get',
      '/prayer-times',
      { params },
      { ...PUBLIC_QUERY, staleTime: DAY_MS, enabled },
    ),
  );
}

/** Returns the known days of this month and the next. Without `shouldFetch` it reads the cache only. */
export function useUpcomingPrayerDays({ shouldFetch }: { shouldFetch: boolean }): PrayerDay[] {
  const today = useToday();
  const { data: thisMonth } = usePrayerMonth(today, shouldFetch);
  const { data: nextMonth } = usePrayerMonth(addMonthsToDate(today, 1), shouldFetch);
  return thisMonth ? [...thisMonth.items, ...(nextMonth?.items ?? [])] : [];
}
