import type { PlateKey } from '../../../src/modules/vehicles/plates.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import type { TestLoginName } from '../../test-logins.js';

export interface VehicleFixture extends PlateKey {
  trafficFileNumber: string;
  model: LocalizedText;
  ageYears: number;
  daysUntilExpiry: number;
  isInsured?: boolean;
  hasPassedTest?: boolean;
  /** The test login that starts with this vehicle. The others are samples to add. */
  owner?: TestLoginName;
}

export const VEHICLE_FIXTURES: VehicleFixture[] = [
  {
    owner: 'resident',
    emirate: 'dubai',
    plate: 'K 48213',
    trafficFileNumber: '10450101',
    model: { ar: 'تويوتا كامري', en: 'Toyota Camry' },
    ageYears: 2,
    daysUntilExpiry: 5,
  },
  {
    owner: 'resident',
    emirate: 'dubai',
    plate: 'R 7305',
    trafficFileNumber: '10450101',
    model: { ar: 'كيا سبورتاج', en: 'Kia Sportage' },
    ageYears: 6,
    daysUntilExpiry: 112,
  },
  {
    owner: 'national',
    emirate: 'dubai',
    plate: 'D 9021',
    trafficFileNumber: '10450102',
    model: { ar: 'نيسان باترول', en: 'Nissan Patrol' },
    ageYears: 5,
    daysUntilExpiry: 24,
    hasPassedTest: true,
  },
  {
    owner: 'national',
    emirate: 'abu_dhabi',
    plate: '12 55870',
    trafficFileNumber: '10450102',
    model: { ar: 'تويوتا لاند كروزر', en: 'Toyota Land Cruiser' },
    ageYears: 1,
    daysUntilExpiry: 260,
  },
  {
    owner: 'businessOwner',
    emirate: 'dubai',
    plate: 'AA 31647',
    trafficFileNumber: '10450103',
    model: { ar: 'فورد ترانزيت', en: 'Ford Transit' },
    ageYears: 7,
    daysUntilExpiry: -9,
    isInsured: false,
  },
  {
    emirate: 'dubai',
    plate: 'M 61234',
    trafficFileNumber: '10123456',
    model: { ar: 'هوندا أكورد', en: 'Honda Accord' },
    ageYears: 2,
    daysUntilExpiry: 18,
  },
  {
    emirate: 'sharjah',
    plate: '3 40918',
    trafficFileNumber: '10123456',
    model: { ar: 'هيونداي توسان', en: 'Hyundai Tucson' },
    ageYears: 3,
    daysUntilExpiry: 45,
  },
];
