import {
  accidentReported,
  listAccidents,
  listStreets,
  type Accident,
} from '../../../src/modules/roads/gateway.js';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { ACCIDENT_FIXTURES } from './accident-fixtures.js';
import { STREET_FIXTURES } from './street-fixtures.js';

const ACCIDENT_DURATION_MS = 4 * HOUR_MS;
const FIXTURE_INTERVAL_MS = 47 * MINUTE_MS;

/** Each fixture recurs when its duration ends, so the list is current at any hour. */
function listFixtureAccidents(nowMs: number): Accident[] {
  return ACCIDENT_FIXTURES.map((fixture, index) => {
    const reportedAtMs = nowMs - ((nowMs + index * FIXTURE_INTERVAL_MS) % ACCIDENT_DURATION_MS);
    const reportedAt = new Date(reportedAtMs).toISOString();
    return { ...fixture, id: `ACC-${reportedAtMs / MINUTE_MS}`, reportedAt };
  });
}

const roadRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  const reportedAccidents = simulator.getTable<Accident>('accidents');

  simulator.implementOperation(listStreets, () => ({ items: STREET_FIXTURES }));

  simulator.implementOperation(listAccidents, () => {
    const nowMs = simulator.clock.now().getTime();
    const items = [...reportedAccidents.listRows(), ...listFixtureAccidents(nowMs)]
      .filter(({ reportedAt }) => nowMs - Date.parse(reportedAt) < ACCIDENT_DURATION_MS)
      .sort((first, second) => Date.parse(second.reportedAt) - Date.parse(first.reportedAt));
    return { items };
  });

  simulator.events.onPublish(accidentReported, (accident) =>
    reportedAccidents.set(accident.id, accident),
  );
};

export default roadRoutes;
