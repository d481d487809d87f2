import { UTCDate } from '@date-fns/utc';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { getLandTotals, type LandTotal } from '../../../src/modules/land-transactions/gateway.js';
import { addDaysToDate, addMonthsToDate, getMonthOfDate } from '../../../src/utils/city-date.js';
import { getSeededInteger } from '../random.js';
import type { SimulatorRoutes } from '../start-simulator.js';

const DAY_COUNT = 14;
const MONTH_COUNT = 12;

function createDayTotal(date: string): LandTotal {
  const weekdayAverageCount = getSeededInteger(`land:${getMonthOfDate(date)}`, 620, 980);
  const transactionCount = isWeekend(new UTCDate(date))
    ? getSeededInteger(date, 60, 180)
    : weekdayAverageCount + getSeededInteger(date, -150, 150);
  const averageValueFils = getSeededInteger(`land:${date}`, 260_000_000, 380_000_000);
  return { startDate: date, transactionCount, valueFils: transactionCount * averageValueFils };
}

function createMonthTotal(startDate: string): LandTotal {
  const days = Array.from({ length: getDaysInMonth(new UTCDate(startDate)) }, (_, index) =>
    createDayTotal(addDaysToDate(startDate, index)),
  );
  return {
    startDate,
    transactionCount: days.reduce((sum, day) => sum + day.transactionCount, 0),
    valueFils: days.reduce((sum, day) => sum + day.valueFils, 0),
  };
}

const transactionRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(getLandTotals, ({ date }) => ({
    daily: Array.from({ length: DAY_COUNT }, (_, index) =>
      createDayTotal(addDaysToDate(date, index - DAY_COUNT)),
    ),
    monthly: Array.from({ length: MONTH_COUNT }, (_, index) =>
      createMonthTotal(addMonthsToDate(`${getMonthOfDate(date)}-01`, index - MONTH_COUNT)),
    ),
  }));
};

export default transactionRoutes;
