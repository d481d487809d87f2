import type { GatewayFine } from '../../../src/modules/fines/gateway.js';

export interface FineFixture extends Pick<
  GatewayFine,
  'emirate' | 'plate' | 'amountFils' | 'offence' | 'location'
> {
  ageDays: number;
  status?: GatewayFine['status'];
  licenceNumber?: string;
}

export const SPEEDING = { ar: 'تجاوز السرعة المقررة', en: 'Exceeding the speed limit' };
export const SHEIKH_ZAYED_ROAD = { ar: 'شارع الشيخ زايد', en: 'Sheikh Zayed Road' };

export const FINE_FIXTURES: FineFixture[] = [
  // On the test logins' vehicles.
  {
    emirate: 'dubai',
    plate: 'K 48213',
    licenceNumber: '2450101',
    amountFils: 30_000,
    ageDays: 18,
    offence: SPEEDING,
    location: SHEIKH_ZAYED_ROAD,
  },
  {
    emirate: 'dubai',
    plate: 'K 48213',
    licenceNumber: '2450101',
    amountFils: 40_000,
    ageDays: 47,
    status: 'paid',
    offence: { ar: 'إيقاف المركبة على الرصيف', en: 'Parking on the pavement' },
    location: { ar: 'شارع الوصل', en: 'Al Wasl Road' },
  },
  {
    emirate: 'dubai',
    plate: 'AA 31647',
    licenceNumber: '2450103',
    amountFils: 60_000,
    ageDays: 6,
    offence: { ar: 'القيادة في مسار الحافلات', en: 'Driving in a bus lane' },
    location: { ar: 'شارع خالد بن الوليد', en: 'Khalid bin Al Waleed Road' },
  },
  {
    emirate: 'dubai',
    plate: 'AA 31647',
    licenceNumber: '2450103',
    amountFils: 40_000,
    ageDays: 41,
    offence: { ar: 'عدم ترك مسافة أمان كافية', en: 'Not keeping a safe distance' },
    location: { ar: 'شارع الخيل', en: 'Al Khail Road' },
  },

  // Samples to look up, as listed in dev/README.md.
  {
    emirate: 'dubai',
    plate: 'P 77120',
    licenceNumber: '2123456',
    amountFils: 80_000,
    ageDays: 3,
    offence: { ar: 'استخدام الهاتف أثناء القيادة', en: 'Using a phone while driving' },
    location: { ar: 'شارع جميرا', en: 'Jumeirah Street' },
  },
  {
    emirate: 'dubai',
    plate: 'P 77120',
    licenceNumber: '2123456',
    amountFils: 60_000,
    ageDays: 22,
    offence: SPEEDING,
    location: { ar: 'شارع الإمارات', en: 'Emirates Road' },
  },
  {
    emirate: 'sharjah',
    plate: '3 40918',
    licenceNumber: '2123456',
    amountFils: 40_000,
    ageDays: 11,
    offence: { ar: 'عدم ربط حزام الأمان', en: 'Not wearing a seat belt' },
    location: { ar: 'شارع الاتحاد', en: 'Al Ittihad Road' },
  },
];
