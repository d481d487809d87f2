import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { StringEnum } from '../../schemas/builders.js';
import { CalendarDate, Instant } from '../../schemas/common.js';

export const WeatherHour = Type.Object(
  {
    startsAt: Instant,
    condition: StringEnum(['sunny', 'clear', 'partly_cloudy', 'cloudy', 'fog', 'dust', 'rain']),
    temperatureCelsius: Type.Integer(),
    humidityPercent: Type.Integer({ minimum: 0, maximum: 100 }),
    windSpeedKph: Type.Integer({ minimum: 0 }),
  },
  { title: 'WeatherHour' },
);
export type WeatherHour = Static<typeof WeatherHour>;

export const getForecast = defineGatewayOperation({
  method: 'GET',
  path: '/weather',
  summary: "Get one day's forecast, by hour",
  agency: 'municipality',
  request: Type.Object({ date: CalendarDate }),
  response: Type.Object(
    { date: CalendarDate, hours: Type.Array(WeatherHour, { minItems: 1 }) },
    { title: 'Forecast' },
  ),
});
