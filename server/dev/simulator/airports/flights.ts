import {
  getExpectedTime,
  getNextOccurrence,
  hasFlightEnded,
} from '../../../src/modules/flights/board.js';
import { flightStatusChanged, type Flight } from '../../../src/modules/flights/gateway.js';
import { addDaysToDate, getCityDate, getCityInstant } from '../../../src/utils/city-date.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../../src/utils/time.js';
import { getSeededFraction, getSeededItem } from '../random.js';
import type { Simulator } from '../simulator.js';
import type { StateTable } from '../state-table.js';
import { ROUTE_FIXTURES } from './flight-fixtures.js';

const PAST_WINDOW_MS = 2 * HOUR_MS;
const FUTURE_WINDOW_MS = 48 * HOUR_MS;
const BOARDING_DURATION_MS = 40 * MINUTE_MS;
const DELAYED_FRACTION = 0.12;
const ADDED_DELAY_MINUTES = 45;

function getChangedFlights(simulator: Simulator): StateTable<Flight> {
  return simulator.getTable('changed_flights');
}

function formatFlightKey({ number, scheduled }: Flight): string {
  return `${number}@${Date.parse(scheduled)}`;
}

function addDelay(flight: Flight, delayMinutes: number): Flight {
  const estimated = addMilliseconds(getExpectedTime(flight), delayMinutes * MINUTE_MS);
  return { ...flight, status: 'delayed', estimated: estimated.toISOString() };
}

function addSeededDelay(flight: Flight): Flight {
  const seed = formatFlightKey(flight);
  return getSeededFraction(seed) < DELAYED_FRACTION
    ? addDelay(flight, getSeededItem(`delay:${seed}`, [20, 35, 50]))
    : flight;
}

function listScheduledFlights(date: string): Flight[] {
  return ROUTE_FIXTURES.flatMap(([airline, number, airportCode, city, departure, arrival]) => {
    const legs = [
      { direction: 'departure', number, time: departure },
      { direction: 'arrival', number: number + 1, time: arrival },
    ] as const;
    return legs.map((leg) => ({
      number: `${airline.code}${leg.number}`,
      direction: leg.direction,
      airline: airline.name,
      city,
      airportCode,
      terminal: airline.terminal,
      scheduled: getCityInstant(date, leg.time).toISOString(),
      estimated: null,
      status: 'scheduled',
    }));
  });
}

function getStatusAt(flight: Flight, instant: Date): Flight['status'] {
  if (hasFlightEnded(flight)) {
    return flight.status;
  }
  const isDeparture = flight.direction === 'departure';
  const remainingMs = getExpectedTime(flight).getTime() - instant.getTime();
  if (remainingMs <= 0) {
    return isDeparture ? 'departed' : 'landed';
  }
  const isBoarding = isDeparture && remainingMs <= BOARDING_DURATION_MS;
  return isBoarding && flight.status === 'scheduled' ? 'boarding' : flight.status;
}

export function listFlightsAt(simulator: Simulator, instant: Date): Flight[] {
  const windowStart = addMilliseconds(instant, -PAST_WINDOW_MS);
  const windowEnd = addMilliseconds(instant, FUTURE_WINDOW_MS);
  const changedFlights = getChangedFlights(simulator);
  return [-1, 0, 1, 2]
    .flatMap((dayOffset) => listScheduledFlights(addDaysToDate(getCityDate(instant), dayOffset)))
    .map((flight) => changedFlights.get(formatFlightKey(flight)) ?? addSeededDelay(flight))
    .filter((flight) => getExpectedTime(flight) > windowStart)
    .filter((flight) => new Date(flight.scheduled) < windowEnd)
    .map((flight) => ({ ...flight, status: getStatusAt(flight, instant) }))
    .sort((first, second) => Date.parse(first.scheduled) - Date.parse(second.scheduled));
}

export function saveFlight(simulator: Simulator, flight: Flight): void {
  getChangedFlights(simulator).set(formatFlightKey(flight), flight);
}

/** Delays the next occurrence of `flightNumber`, and publishes the change. */
export function delayFlight(simulator: Simulator, flightNumber: string): Flight {
  const flight = getNextOccurrence(listFlightsAt(simulator, simulator.clock.now()), flightNumber);
  const delayedFlight = addDelay(flight, ADDED_DELAY_MINUTES);
  simulator.events.publish(flightStatusChanged, delayedFlight);
  return delayedFlight;
}
