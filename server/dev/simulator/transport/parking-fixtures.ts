import type { LocalizedText } from '../../../src/schemas/common.js';

export interface ParkingZone {
  name: LocalizedText;
  priceFilsByMinutes: Record<number, number>;
  /** A multi-storey car park has no free hours. */
  isAlwaysPaid?: boolean;
}

export const PAID_HOURS = { start: '08:00', end: '22:00' };

/** Sunday, as `Date.getUTCDay` numbers it. */
export const FREE_WEEKDAY = 0;

const TARIFF_A = { 30: 200, 60: 400, 120: 800, 180: 1200, 240: 1600 };
const TARIFF_B = { 60: 300, 120: 600, 180: 900, 240: 1200, 300: 1500, 1440: 2000 };
const TARIFF_C = { 60: 200, 120: 500, 180: 800, 240: 1100 };
const MULTI_STOREY_TARIFF = { 60: 500, 120: 1000, 180: 1500, 240: 2000, 1440: 4000 };

export const PARKING_ZONES = new Map<string, ParkingZone>([
  ['332A', { name: { ar: 'جميرا', en: 'Jumeirah' }, priceFilsByMinutes: TARIFF_A }],
  ['392A', { name: { ar: 'مرسى دبي', en: 'Dubai Marina' }, priceFilsByMinutes: TARIFF_A }],
  ['346B', { name: { ar: 'الخليج التجاري', en: 'Business Bay' }, priceFilsByMinutes: TARIFF_B }],
  ['373B', { name: { ar: 'البرشاء', en: 'Al Barsha' }, priceFilsByMinutes: TARIFF_B }],
  ['318C', { name: { ar: 'الكرامة', en: 'Al Karama' }, priceFilsByMinutes: TARIFF_C }],
  ['334C', { name: { ar: 'السطوة', en: 'Al Satwa' }, priceFilsByMinutes: TARIFF_C }],
  [
    '118MS',
    {
      name: { ar: 'مواقف نايف المتعددة الطوابق', en: 'Naif multi-storey car park' },
      priceFilsByMinutes: MULTI_STOREY_TARIFF,
      isAlwaysPaid: true,
    },
  ],
]);
