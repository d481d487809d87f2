import { Type, type Static } from 'typebox';
import { formatPlateKey, type PlateKey } from '../../../src/modules/vehicles/plates.js';
import type { VehicleRequest } from '../../../src/modules/vehicles/schemas.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import { addDaysToDate } from '../../../src/utils/city-date.js';
import { createRandomDigits } from '../random.js';
import type { Simulator } from '../simulator.js';
import type { StateTable } from '../state-table.js';
import { VEHICLE_FIXTURES, type VehicleFixture } from './vehicle-fixtures.js';

const MAX_UNTESTED_AGE_YEARS = 3;

export const NewVehicle = Type.Object({
  daysUntilExpiry: Type.Optional(Type.Integer({ minimum: -3650, maximum: 3650 })),
  ageYears: Type.Optional(Type.Integer({ minimum: 0, maximum: 100 })),
  isInsured: Type.Optional(Type.Boolean()),
  hasPassedTest: Type.Optional(Type.Boolean()),
});
export type NewVehicle = Static<typeof NewVehicle>;

export interface RegisteredVehicle extends PlateKey {
  trafficFileNumber: string;
  model: LocalizedText;
  modelYear: number;
  expiry: string;
  isInsured: boolean;
  requiresTest: boolean;
}

function buildVehicle(fixture: VehicleFixture, today: string): RegisteredVehicle {
  const { emirate, plate, trafficFileNumber, model, ageYears, isInsured = true } = fixture;
  return {
    emirate,
    plate,
    trafficFileNumber,
    model,
    modelYear: new Date(today).getUTCFullYear() - ageYears,
    expiry: addDaysToDate(today, fixture.daysUntilExpiry),
    isInsured,
    requiresTest: ageYears > MAX_UNTESTED_AGE_YEARS && !fixture.hasPassedTest,
  };
}

/** A row's key is its formatted plate key, which is also its agencyReference. */
export function getVehicleTable(simulator: Simulator): StateTable<RegisteredVehicle> {
  return simulator.getTable('vehicles', () =>
    VEHICLE_FIXTURES.map((fixture) => [
      formatPlateKey(fixture),
      buildVehicle(fixture, simulator.getToday()),
    ]),
  );
}

export function findVehicle(simulator: Simulator, key: PlateKey): RegisteredVehicle | undefined {
  return getVehicleTable(simulator).get(formatPlateKey(key));
}

/** Registers a vehicle, by default a renewable one, and returns the body that adds it to a user. */
export function registerVehicle(
  simulator: Simulator,
  options: NewVehicle = {},
): Required<VehicleRequest> {
  const vehicles = getVehicleTable(simulator);
  const request = {
    emirate: 'dubai',
    plate: `ZZ ${vehicles.size + 1}`,
    trafficFileNumber: createRandomDigits(8),
  } as const;
  const model = { ar: 'نيسان صني', en: 'Nissan Sunny' };
  const fixture = { ...request, model, ageYears: 1, daysUntilExpiry: 20, ...options };
  vehicles.set(formatPlateKey(request), buildVehicle(fixture, simulator.getToday()));
  return request;
}
