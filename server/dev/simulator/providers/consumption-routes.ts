import {
  searchMeterReadings,
  type MeterReading,
} from '../../../src/modules/consumption/gateway.js';
import { addMonthsToDate, getMonthOfDate } from '../../../src/utils/city-date.js';
import { getSeededInteger } from '../random.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { calculateCostFils, ELECTRICITY_TARIFF, WATER_TARIFF } from './utility-tariffs.js';

const MONTH_COUNT = 12;

/** Percent of January's electricity use, by month: air conditioning peaks in August. */
const SEASONAL_PERCENTS = [100, 95, 112, 146, 200, 250, 288, 296, 252, 190, 135, 111];

/** By account number: how many months ago the meter was not read. */
const MISSING_READING_OFFSETS: Record<string, number> = { '210005550101': 4, '2001234567': 2 };

function createReading(accountNumber: string, month: string): MeterReading {
  const seed = `${accountNumber}:${month}`;
  const seasonalPercent = SEASONAL_PERCENTS[new Date(month).getUTCMonth()] ?? 100;
  const januaryKWh = getSeededInteger(accountNumber, 500, 900) + getSeededInteger(seed, -15, 15);
  const kWh = Math.round((januaryKWh * seasonalPercent) / 100);
  const waterGallons = 4 * (januaryKWh + seasonalPercent) + getSeededInteger(seed, 0, 400);
  const electricityCostFils = calculateCostFils(ELECTRICITY_TARIFF, kWh);
  const waterCostFils = calculateCostFils(WATER_TARIFF, waterGallons);
  const costFils = electricityCostFils + waterCostFils;
  return { month, kWh, waterGallons, electricityCostFils, waterCostFils, costFils };
}

const consumptionRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(searchMeterReadings, ({ accountNumber }) => ({
    items: Array.from({ length: MONTH_COUNT }, (_, index) => MONTH_COUNT - index)
      .filter((offset) => offset !== MISSING_READING_OFFSETS[accountNumber])
      .map((offset) => getMonthOfDate(addMonthsToDate(simulator.getToday(), -offset)))
      .map((month) => createReading(accountNumber, month)),
  }));
};

export default consumptionRoutes;
