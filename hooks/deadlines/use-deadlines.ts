import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

export function useDeadlines(): UseQueryResult<Schema<'DeadlineList'>, unknown> {
  const { api } = useDependencies();
  // Opening a record refreshes it on the server, so each return to the list refetches.
  const isFocused = useIsFocused();
  return useQuery(api.queryOptions('get', '/deadlines', {}, { enabled: isFocused, staleTime: 0 }));
}
