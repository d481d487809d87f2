import { getForecast, type WeatherHour } from '../../../src/modules/weather/gateway.js';
import { getCityInstant } from '../../../src/utils/city-date.js';
import { addMilliseconds, HOUR_MS } from '../../../src/utils/time.js';
import { getSeededInteger, getSeededItem } from '../random.js';
import type { SimulatorRoutes } from '../start-simulator.js';

const WARMEST_MONTH_INDEX = 6.5;
const WARMEST_HOUR = 15;
const DAYTIME_CONDITIONS = ['sunny', 'sunny', 'sunny', 'sunny', 'partly_cloudy', 'dust'] as const;

/** Returns 1 at `peak` and -1 half a `period` away. */
function getCyclePhase(value: number, peak: number, period: number): number {
  return Math.cos((2 * Math.PI * (value - peak)) / period);
}

function forecastHour(date: string, hour: number): WeatherHour {
  const seasonPhase = getCyclePhase(new Date(date).getUTCMonth(), WARMEST_MONTH_INDEX, 12);
  const dayPhase = getCyclePhase(hour, WARMEST_HOUR, 24);
  const isDaytime = hour >= 7 && hour < 18;
  const conditionSeed = `${date}:${Math.floor(hour / 4)}`;
  return {
    startsAt: addMilliseconds(getCityInstant(date), hour * HOUR_MS).toISOString(),
    condition: isDaytime ? getSeededItem(conditionSeed, DAYTIME_CONDITIONS) : 'clear',
    temperatureCelsius:
      Math.round(28 + 8 * seasonPhase + 5 * dayPhase) + getSeededInteger(date, -1, 1),
    humidityPercent: Math.round(58 - 17 * dayPhase),
    windSpeedKph: Math.round(13 + 6 * dayPhase) + getSeededInteger(conditionSeed, -3, 3),
  };
}

const weatherRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(getForecast, ({ date }) => ({
    date,
    hours: Array.from({ length: 24 }, (_, hour) => forecastHour(date, hour)),
  }));
};

export default weatherRoutes;
