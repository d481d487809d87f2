import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import { TRANSIENT_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import type { Coordinates } from '@/types/map';

export interface JourneyRequest {
  from: Coordinates;
  to: Coordinates;
  /** Undefined means now. */
  departsAt: string | undefined;
}

export function useJourneyPlan({
  from,
  to,
  departsAt,
}: JourneyRequest): UseQueryResult<Schema<'JourneyPlan'>, unknown> {
  const { api } = useDependencies();
  const query = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng, departsAt };
  return useQuery(api.queryOptions('get', '/journeys', { params: { query } }, TRANSIENT_QUERY));
}

export function useRefreshJourneyPlan(): () => Promise<void> {
  const { queryClient } = useDependencies();
  return () => queryClient.invalidateQueries({ queryKey: ['get', '/journeys'] });
}
