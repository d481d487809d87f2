import { ApiError } from '../../errors/api-error.js';
import { normalizeFlightNumber } from '../../input/identifiers.js';
import { matchesSearchQuery } from '../../input/search-text.js';
import type { Flight } from './gateway.js';

const FINAL_STATUSES: Flight['status'][] = ['departed', 'landed', 'cancelled'];

export function hasFlightEnded({ status }: Flight): boolean {
  return FINAL_STATUSES.includes(status);
}

export function getExpectedTime({ estimated, scheduled }: Flight): Date {
  return new Date(estimated ?? scheduled);
}

/** Omits each number's occurrences after its next one, so every open row can be followed. */
export function selectBoardFlights(flights: Flight[], direction: Flight['direction']): Flight[] {
  const numbersWithNextOccurrence = new Set<string>();
  const board: Flight[] = [];
  for (const flight of flights) {
    if (flight.direction === direction && !numbersWithNextOccurrence.has(flight.number)) {
      board.push(flight);
    }
    if (!hasFlightEnded(flight)) {
      numbersWithNextOccurrence.add(flight.number);
    }
  }
  return board;
}

/** A whole flight number matches only itself, so that EK1 does not also list EK15. */
export function searchFlights(flights: Flight[], query: string): Flight[] {
  const code = normalizeFlightNumber(query);
  const exactMatches = flights.filter(({ number }) => number === code);
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  return flights.filter(
    ({ number, airportCode, city, airline }) =>
      number.startsWith(code) || airportCode === code || matchesSearchQuery(query, [city, airline]),
  );
}

export function getNextOccurrence(flights: Flight[], typedNumber: string): Flight {
  const number = normalizeFlightNumber(typedNumber);
  const nextFlight = flights.find((flight) => flight.number === number && !hasFlightEnded(flight));
  if (!nextFlight) {
    throw new ApiError('flight_not_found', `flightNumber ${number} has no upcoming occurrence`);
  }
  return nextFlight;
}
