import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf } from '../../schemas/builders.js';
import { CalendarDate, CalendarMonth, Instant, LocalizedText } from '../../schemas/common.js';

export const PrayerDay = Type.Object(
  {
    date: CalendarDate,
    hijriDate: LocalizedText,
    fajr: Instant,
    sunrise: Instant,
    dhuhr: Instant,
    asr: Instant,
    maghrib: Instant,
    isha: Instant,
  },
  { title: 'PrayerDay' },
);
export type PrayerDay = Static<typeof PrayerDay>;

export const listPrayerTimes = defineGatewayOperation({
  method: 'GET',
  path: '/prayer-times',
  summary: 'List the prayer times of each day of a month',
  agency: 'islamic_affairs',
  request: Type.Object({ month: CalendarMonth }),
  response: ListOf(PrayerDay),
});
