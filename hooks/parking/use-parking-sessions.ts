import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Schema } from '@/types/api';

type ParkingSessionsQuery = UseQueryResult<{ items: Schema<'ParkingSession'>[] }, unknown>;

/** With `shouldFetch` false it only follows the cache. */
export function useParkingSessions({ shouldFetch = true } = {}): ParkingSessionsQuery {
  const { api } = useDependencies();
  return useQuery({ ...api.queryOptions('get', '/parking/sessions'), enabled: shouldFetch });
}
