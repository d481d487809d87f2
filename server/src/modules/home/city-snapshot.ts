import type { Dependencies } from '../../dependencies.js';
import { addMonthsToDate, getCityDate, getMonthOfDate } from '../../utils/city-date.js';
import { HOUR_MS } from '../../utils/time.js';
import { listPrayerTimes, type PrayerDay } from '../prayer-times/gateway.js';
import { getForecast, type WeatherHour } from '../weather/gateway.js';

const PRAYER_DAY_COUNT = 7;

/** Longer than an hour, so that the weather stays shown from midnight to the next refresh. */
const MAX_WEATHER_AGE_MS = 2 * HOUR_MS;

/** The agency data on Home. Reads use memory only; a failed refresh keeps the previous values. */
export class CitySnapshot {
  private prayerDays: PrayerDay[] = [];
  private weatherHours: WeatherHour[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  async refreshPrayerDays(): Promise<void> {
    const { agencyGateway, clock } = this.dependencies;
    const today = getCityDate(clock.now());
    const months = [today, addMonthsToDate(today, 1)].map(getMonthOfDate);
    const responses = await Promise.all(
      months.map((month) => agencyGateway.call(listPrayerTimes, { month })),
    );
    this.prayerDays = responses.flatMap((response) => response.items);
  }

  async refreshWeather(): Promise<void> {
    const { agencyGateway, clock } = this.dependencies;
    const forecast = await agencyGateway.call(getForecast, { date: getCityDate(clock.now()) });
    this.weatherHours = forecast.hours;
  }

  listPrayerDays(now: Date): PrayerDay[] {
    const today = getCityDate(now);
    return this.prayerDays.filter((day) => day.date >= today).slice(0, PRAYER_DAY_COUNT);
  }

  getWeather(now: Date): WeatherHour | null {
    const currentHour = this.weatherHours.findLast((hour) => {
      const ageMs = now.getTime() - Date.parse(hour.startsAt);
      return ageMs >= 0 && ageMs < MAX_WEATHER_AGE_MS;
    });
    return currentHour ?? null;
  }
}
