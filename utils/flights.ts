import type { Schema } from '@/types/api';

export interface Flight extends Schema<'Flight'> {
  followed: boolean;
}

export function getFlightKey({ number, scheduled }: Schema<'FollowedFlight'>): string {
  return `${number}@${Date.parse(scheduled)}`;
}

/** Sets `followed`, and moves the followed flights to the front. */
export function markFollowedFlights(
  board: Schema<'Flight'>[],
  followedFlights: Schema<'FollowedFlight'>[],
): Flight[] {
  const followedKeys = new Set(followedFlights.map(getFlightKey));
  const flights = board.map((flight) => ({
    ...flight,
    followed: followedKeys.has(getFlightKey(flight)),
  }));
  return [
    ...flights.filter((flight) => flight.followed),
    ...flights.filter((flight) => !flight.followed),
  ];
}
