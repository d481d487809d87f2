import { useStore } from 'zustand';
import { journeyStore } from '@/stores/journey-store';
import type { Coordinates } from '@/types/map';

interface ResolvedEndpoints {
  from: Coordinates | null;
  to: Coordinates | null;
  usesCurrentLocation: boolean;
}

/** Resolves the chosen origin and destination to coordinates, given the user's `position`. */
export function useJourneyEndpoints(position: Coordinates | null): ResolvedEndpoints {
  const { origin, destination } = useStore(journeyStore);
  return {
    from: origin?.kind === 'current_location' ? position : origin,
    to: destination?.kind === 'current_location' ? position : destination,
    usesCurrentLocation: [origin?.kind, destination?.kind].includes('current_location'),
  };
}
