import type { LocalizedText } from '@/types/api';
import type { Coordinates } from '@/types/map';
import { createPersistedStore } from './persisted-store';

export type JourneyEndpoint =
  | { kind: 'current_location' }
  | (Coordinates & { kind: 'station' | 'area' | 'address'; name: LocalizedText });

export const ENDPOINT_ROLES = ['origin', 'destination'] as const;
export type EndpointRole = (typeof ENDPOINT_ROLES)[number];

type JourneyEndpoints = Record<EndpointRole, JourneyEndpoint | null>;

export const journeyStore = createPersistedStore<JourneyEndpoints>('personal', 'journey', {
  origin: { kind: 'current_location' },
  destination: null,
});

export function setJourneyEndpoint(role: EndpointRole, endpoint: JourneyEndpoint): void {
  journeyStore.setState({ [role]: endpoint });
}

export function swapJourneyEndpoints(): void {
  journeyStore.setState(({ origin, destination }) => ({
    origin: destination,
    destination: origin,
  }));
}
