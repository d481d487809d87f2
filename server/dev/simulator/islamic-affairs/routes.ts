import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { listPrayerTimes, type PrayerDay } from '../../../src/modules/prayer-times/gateway.js';
import { addDaysToDate } from '../../../src/utils/city-date.js';
import type { SimulatorRoutes } from '../start-simulator.js';

const CITY_COORDINATES = new Coordinates(25.07725, 55.30927);

const calculationParameters = CalculationMethod.Dubai();
// The library's own adjustment gives Asr two minutes after the official timetable.
calculationParameters.methodAdjustments.asr = 1;

function createHijriFormat(locale: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, {
    calendar: 'islamic-umalqura',
    numberingSystem: 'latn',
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

const hijriFormats = { ar: createHijriFormat('ar'), en: createHijriFormat('en-GB') };

function calculatePrayerDay(date: string): PrayerDay {
  // adhan reads the date's local fields, and parseISO gives local midnight.
  const times = new PrayerTimes(CITY_COORDINATES, parseISO(date), calculationParameters);
  const utcDate = new Date(date);
  return {
    date,
    hijriDate: { ar: hijriFormats.ar.format(utcDate), en: hijriFormats.en.format(utcDate) },
    fajr: times.fajr.toISOString(),
    sunrise: times.sunrise.toISOString(),
    dhuhr: times.dhuhr.toISOString(),
    asr: times.asr.toISOString(),
    maghrib: times.maghrib.toISOString(),
    isha: times.isha.toISOString(),
  };
}

const prayerTimeRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  simulator.implementOperation(listPrayerTimes, ({ month }) => ({
    items: Array.from({ length: getDaysInMonth(parseISO(month)) }, (_, dayIndex) =>
      calculatePrayerDay(addDaysToDate(`${month}-01`, dayIndex)),
    ),
  }));
};

export default prayerTimeRoutes;
