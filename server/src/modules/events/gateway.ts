import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, StringEnum } from '../../schemas/builders.js';
import {
  AgencyReference,
  BalanceFils,
  CalendarDate,
  CalendarMonth,
  LocalizedText,
} from '../../schemas/common.js';
import { Coordinates } from '../../schemas/coordinates.js';

const DailyTime = Type.String({
  pattern: '^([01]\\d|2[0-3]):[0-5]\\d$',
  description: "HH:mm in the city's time, on each day of the event.",
});

export const CityEvent = Type.Object(
  {
    id: AgencyReference,
    name: LocalizedText,
    summary: LocalizedText,
    category: StringEnum(['culture', 'music', 'sport', 'family', 'food', 'business'], {
      title: 'CityEventCategory',
    }),
    startDate: CalendarDate,
    endDate: CalendarDate,
    startTime: DailyTime,
    endTime: DailyTime,
    priceFils: BalanceFils,
    venue: LocalizedText,
    ...Coordinates.properties,
  },
  { title: 'CityEvent' },
);
export type CityEvent = Static<typeof CityEvent>;

export const listCityEvents = defineGatewayOperation({
  method: 'GET',
  path: '/city-events',
  summary: 'List the events that run on at least one day of a month',
  agency: 'economy',
  request: Type.Object({ month: CalendarMonth }),
  response: ListOf(CityEvent),
});
