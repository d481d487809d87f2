import { flightStatusChanged } from '../../../src/modules/flights/gateway.js';
import { SECOND_MS } from '../../../src/utils/time.js';
import type { Simulator } from '../simulator.js';
import { listFlightsAt } from './flights.js';

const CHECK_INTERVAL_MS = 20 * SECOND_MS;

/** Publishes boardings, departures and landings as their times pass. Tests do not start it. */
export function startPublishingFlightProgress(simulator: Simulator): void {
  let lastCheckedAt = simulator.clock.now();

  function publishChanges(): void {
    const previousFlights = listFlightsAt(simulator, lastCheckedAt);
    lastCheckedAt = simulator.clock.now();
    for (const flight of listFlightsAt(simulator, lastCheckedAt)) {
      const previousFlight = previousFlights.find(
        ({ number, scheduled }) => number === flight.number && scheduled === flight.scheduled,
      );
      if (previousFlight && previousFlight.status !== flight.status) {
        simulator.events.publish(flightStatusChanged, flight);
      }
    }
  }
  setInterval(publishChanges, CHECK_INTERVAL_MS).unref();
}
