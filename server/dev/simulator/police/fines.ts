import { fineIssued, type GatewayFine } from '../../../src/modules/fines/gateway.js';
import { formatPlateKey, type PlateKey } from '../../../src/modules/vehicles/plates.js';
import { addDaysToDate } from '../../../src/utils/city-date.js';
import type { Simulator } from '../simulator.js';
import type { StateTable } from '../state-table.js';
import { FINE_FIXTURES, SHEIKH_ZAYED_ROAD, SPEEDING, type FineFixture } from './fine-fixtures.js';

const PAYMENT_PERIOD_DAYS = 30;
const FIRST_FINE_NUMBER = 7_020_431_001;

type PoliceFine = GatewayFine & Pick<FineFixture, 'licenceNumber'>;

function buildFine({ ageDays, ...fixture }: FineFixture, index: number, today: string): PoliceFine {
  const date = addDaysToDate(today, -ageDays);
  const dueDate = addDaysToDate(date, PAYMENT_PERIOD_DAYS);
  const number = String(FIRST_FINE_NUMBER + index);
  return { status: 'open', ...fixture, number, date, dueDate, version: 1 };
}

export function getFineTable(simulator: Simulator): StateTable<PoliceFine> {
  return simulator.getTable('fines', () =>
    FINE_FIXTURES.map((fixture, index) => {
      const fine = buildFine(fixture, index, simulator.getToday());
      return [fine.number, fine];
    }),
  );
}

export function listPlateFines(simulator: Simulator, plates: PlateKey[]): GatewayFine[] {
  const plateKeys = new Set(plates.map(formatPlateKey));
  return getFineTable(simulator)
    .listRows()
    .filter((fine) => plateKeys.has(formatPlateKey(fine)));
}

/** Publishes a speeding fine dated today. The event's listener adds it to the table. */
export function issueFine(
  simulator: Simulator,
  { emirate, plate }: PlateKey,
  amountFils: number,
): GatewayFine {
  const fines = getFineTable(simulator);
  const details = { offence: SPEEDING, location: SHEIKH_ZAYED_ROAD, ageDays: 0 };
  const fine = buildFine(
    { emirate, plate, amountFils, ...details },
    fines.size,
    simulator.getToday(),
  );
  simulator.events.publish(fineIssued, fine);
  return fine;
}
