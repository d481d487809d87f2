import type { TenancyContract } from '../../../src/modules/tenancy/schemas.js';
import { TEST_LOGINS } from '../../test-logins.js';
import { SAMPLE_PEOPLE } from '../residency/people.js';

/** Decree 43 of 2013. */
export const RENT_BANDS = [
  { maxPercentBelowAverage: 10, increasePercent: 0 },
  { maxPercentBelowAverage: 20, increasePercent: 5 },
  { maxPercentBelowAverage: 30, increasePercent: 10 },
  { maxPercentBelowAverage: 40, increasePercent: 15 },
  { maxPercentBelowAverage: 100, increasePercent: 20 },
];

interface TenancyFixture extends Pick<TenancyContract, 'number' | 'property' | 'annualRentFils'> {
  subjectId: string;
  daysUntilEnd: number;
}

/** Each contract runs for one year. */
export const TENANCY_FIXTURES: TenancyFixture[] = [
  {
    subjectId: TEST_LOGINS.resident.subjectId,
    number: '0120447100318842',
    property: { ar: 'شقة 1204، برج الياسمين، البرشاء', en: 'Flat 1204, Jasmine Tower, Al Barsha' },
    annualRentFils: 8_500_000,
    daysUntilEnd: 104,
  },
  {
    subjectId: TEST_LOGINS.resident.subjectId,
    number: '0120398200274165',
    property: { ar: 'شقة 308، بناية السدرة، الكرامة', en: 'Flat 308, Sidra Building, Al Karama' },
    annualRentFils: 6_200_000,
    daysUntilEnd: -262,
  },
  {
    subjectId: TEST_LOGINS.national.subjectId,
    number: '0120451900522307',
    property: { ar: 'فيلا 17، مجمع الغاف، مردف', en: 'Villa 17, Ghaf Court, Mirdif' },
    annualRentFils: 14_000_000,
    daysUntilEnd: 220,
  },
  {
    subjectId: TEST_LOGINS.businessOwner.subjectId,
    number: '0120460300145590',
    property: { ar: 'محل 6، ممشى الصدف، جميرا', en: 'Shop 6, Seashell Walk, Jumeirah' },
    annualRentFils: 18_000_000,
    daysUntilEnd: 171,
  },
  {
    subjectId: TEST_LOGINS.businessOwner.subjectId,
    number: '0120473800609913',
    property: { ar: 'مستودع 22، مجمع الحرفيين، القوز', en: 'Warehouse 22, Artisan Yard, Al Quoz' },
    annualRentFils: 9_600_000,
    daysUntilEnd: 380,
  },
  {
    subjectId: SAMPLE_PEOPLE.resident.subjectId,
    number: '0120455600781224',
    property: { ar: 'شقة 511، بناية المرسى، ديرة', en: 'Flat 511, Wharf Building, Deira' },
    annualRentFils: 5_400_000,
    daysUntilEnd: 58,
  },
];
