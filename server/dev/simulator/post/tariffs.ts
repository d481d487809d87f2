import type { ShippingRate } from '../../../src/modules/shipments/gateway.js';

export const MAXIMUM_WEIGHT_GRAMS = 30_000;
const WEIGHT_STEP_GRAMS = 500;

const STANDARD = { ar: 'البريد العادي', en: 'Standard' };
const EXPRESS = { ar: 'البريد السريع', en: 'Express' };

/** Invented prices: `baseFils` covers the first weight step, and `stepFils` each further one. */
const TARIFFS_BY_ZONE = {
  domestic: [
    { serviceName: STANDARD, baseFils: 1500, stepFils: 100, deliveryDayCount: 3 },
    { serviceName: EXPRESS, baseFils: 2600, stepFils: 200, deliveryDayCount: 1 },
  ],
  gulf: [
    { serviceName: STANDARD, baseFils: 4500, stepFils: 900, deliveryDayCount: 6 },
    { serviceName: EXPRESS, baseFils: 8500, stepFils: 1600, deliveryDayCount: 2 },
  ],
  regional: [
    { serviceName: STANDARD, baseFils: 6000, stepFils: 1400, deliveryDayCount: 9 },
    { serviceName: EXPRESS, baseFils: 11000, stepFils: 2400, deliveryDayCount: 4 },
  ],
  worldwide: [
    { serviceName: STANDARD, baseFils: 8500, stepFils: 2200, deliveryDayCount: 12 },
    { serviceName: EXPRESS, baseFils: 15500, stepFils: 3500, deliveryDayCount: 5 },
  ],
};

const LOCATION_ROWS: [id: string, zone: keyof typeof TARIFFS_BY_ZONE, ar: string, en: string][] = [
  ['AE-DU', 'domestic', 'دبي', 'Dubai'],
  ['AE-AZ', 'domestic', 'أبوظبي', 'Abu Dhabi'],
  ['AE-SH', 'domestic', 'الشارقة', 'Sharjah'],
  ['AE-AJ', 'domestic', 'عجمان', 'Ajman'],
  ['AE-UQ', 'domestic', 'أم القيوين', 'Umm Al Quwain'],
  ['AE-RK', 'domestic', 'رأس الخيمة', 'Ras Al Khaimah'],
  ['AE-FU', 'domestic', 'الفجيرة', 'Fujairah'],
  ['AU', 'worldwide', 'أستراليا', 'Australia'],
  ['BH', 'gulf', 'البحرين', 'Bahrain'],
  ['BD', 'regional', 'بنغلاديش', 'Bangladesh'],
  ['CA', 'worldwide', 'كندا', 'Canada'],
  ['CN', 'worldwide', 'الصين', 'China'],
  ['EG', 'regional', 'مصر', 'Egypt'],
  ['FR', 'worldwide', 'فرنسا', 'France'],
  ['DE', 'worldwide', 'ألمانيا', 'Germany'],
  ['IN', 'regional', 'الهند', 'India'],
  ['JO', 'regional', 'الأردن', 'Jordan'],
  ['KW', 'gulf', 'الكويت', 'Kuwait'],
  ['LB', 'regional', 'لبنان', 'Lebanon'],
  ['OM', 'gulf', 'عُمان', 'Oman'],
  ['PK', 'regional', 'باكستان', 'Pakistan'],
  ['PH', 'worldwide', 'الفلبين', 'Philippines'],
  ['QA', 'gulf', 'قطر', 'Qatar'],
  ['SA', 'gulf', 'السعودية', 'Saudi Arabia'],
  ['GB', 'worldwide', 'المملكة المتحدة', 'United Kingdom'],
  ['US', 'worldwide', 'الولايات المتحدة', 'United States'],
];

export const DESTINATIONS = LOCATION_ROWS.map(([id, zone, ar, en]) => ({
  id,
  zone,
  name: { ar, en },
}));
export const ORIGINS = DESTINATIONS.filter(({ zone }) => zone === 'domestic');

export function calculateRates(
  origin: string,
  destination: string,
  weightGrams: number,
): ShippingRate[] {
  const zone = DESTINATIONS.find(({ id }) => id === destination)?.zone;
  if (!zone || !ORIGINS.some(({ id }) => id === origin) || weightGrams > MAXIMUM_WEIGHT_GRAMS) {
    return [];
  }
  const extraStepCount = Math.ceil(weightGrams / WEIGHT_STEP_GRAMS) - 1;
  return TARIFFS_BY_ZONE[zone].map(({ baseFils, stepFils, ...service }) => ({
    ...service,
    priceFils: baseFils + extraStepCount * stepFils,
  }));
}
