import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DAY_MS } from '@/constants/time';
import { useDependencies } from '@/context/dependencies';
import { PUBLIC_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import type { QueryState } from '@/types/query-state';
import { addMonthsToDate, getMonthOfDate } from '@/utils/city-date';
import { useHome } from '../home/use-home';
import { useToday } from '../use-now';

type PrayerDay = Schema<'PrayerDay'>;

/** Reads the timetable of the month that contains `date`. */
function usePrayerMonth(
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

/** Until the month of `date` has loaded, the day comes from the week that Home has cached. */
export function usePrayerDay(date: string): QueryState<PrayerDay> {
  const { data: month, dataUpdatedAt, error, refetch } = usePrayerMonth(date);
  const homeQuery = useHome();
  const days = month ? month.items : homeQuery.data?.prayerDays;
  return {
    data: days?.find((day) => day.date === date),
    dataUpdatedAt: month ? dataUpdatedAt : homeQuery.dataUpdatedAt,
    error,
    refetch,
  };
}

/**
 * Returns the known days of this month and the next, or else the week that Home has cached.
 * Without `shouldFetch` it requests no month.
 */
export function useUpcomingPrayerDays({ shouldFetch }: { shouldFetch: boolean }): PrayerDay[] {
  const today = useToday();
  const homeDays = useHome().data?.prayerDays;
  const { data: thisMonth } = usePrayerMonth(today, shouldFetch);
  const { data: nextMonth } = usePrayerMonth(addMonthsToDate(today, 1), shouldFetch);
  return thisMonth ? [...thisMonth.items, ...(nextMonth?.items ?? [])] : (homeDays ?? []);
}
