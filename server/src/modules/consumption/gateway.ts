import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, StringEnum } from '../../schemas/builders.js';
import { BalanceFils, CalendarMonth } from '../../schemas/common.js';

export const UTILITY_PROVIDERS = ['electricity_water', 'federal_utility'] as const;

export const MeterReading = Type.Object(
  {
    month: CalendarMonth,
    kWh: Type.Number({ minimum: 0 }),
    waterGallons: Type.Number({ minimum: 0, description: 'Imperial gallons.' }),
    electricityCostFils: BalanceFils,
    waterCostFils: BalanceFils,
    costFils: BalanceFils,
  },
  { title: 'MeterReading' },
);
export type MeterReading = Static<typeof MeterReading>;

export const searchMeterReadings = defineGatewayOperation({
  method: 'POST',
  path: '/meter-readings/search',
  summary: 'List the readings of the last 12 whole months, oldest first; a month can have none',
  request: Type.Object({ provider: StringEnum(UTILITY_PROVIDERS), accountNumber: Type.String() }),
  agency: (request) => request.provider,
  response: ListOf(MeterReading),
});
