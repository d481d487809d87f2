import type { Schema } from '@/types/api';
import { addMonthsToDate, getMonthOfDate } from './city-date';

const GALLONS_PER_CUBIC_METRE = 220;

export const UTILITIES = ['electricity', 'water'] as const;
export type Utility = (typeof UTILITIES)[number];

export interface Usage {
  /** kWh of electricity, or imperial gallons of water. */
  quantity: number;
  costFils: number;
}

function getUsage(reading: Schema<'Consumption'>, utility: Utility): Usage {
  return utility === 'electricity'
    ? { quantity: reading.kWh, costFils: reading.electricityCostFils }
    : { quantity: reading.waterGallons, costFils: reading.waterCostFils };
}

/** Lists every month from the first reading to the last. A month with no reading has null `usage`. */
export function listMonthlyUsage(
  readings: Schema<'Consumption'>[],
  utility: Utility,
): { month: string; usage: Usage | null }[] {
  const months = [];
  const lastMonth = readings.at(-1)?.month ?? '';
  let month = readings[0]?.month;
  while (month && month <= lastMonth) {
    const reading = readings.find((candidate) => candidate.month === month);
    months.push({ month, usage: reading ? getUsage(reading, utility) : null });
    month = getMonthOfDate(addMonthsToDate(month, 1));
  }
  return months;
}

export function convertToCubicMetres(gallons: number): number {
  return gallons / GALLONS_PER_CUBIC_METRE;
}
