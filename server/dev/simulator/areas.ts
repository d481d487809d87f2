import type { LocalizedText } from '../../src/schemas/common.js';
import type { Coordinates } from '../../src/schemas/coordinates.js';
import { getSeededFraction } from './random.js';

interface Area extends Coordinates {
  id: string;
  name: LocalizedText;
}

/** Coordinates are rounded from GeoNames (geonames.org), licensed under CC BY 4.0. */
export const AREAS: Area[] = [
  { id: 'deira', name: { ar: 'ديرة', en: 'Deira' }, lat: 25.2714, lng: 55.3021 },
  { id: 'bur_dubai', name: { ar: 'بر دبي', en: 'Bur Dubai' }, lat: 25.2604, lng: 55.2989 },
  { id: 'al_karama', name: { ar: 'الكرامة', en: 'Al Karama' }, lat: 25.24, lng: 55.3011 },
  { id: 'oud_metha', name: { ar: 'عود ميثاء', en: 'Oud Metha' }, lat: 25.2369, lng: 55.3142 },
  { id: 'mankhool', name: { ar: 'المنخول', en: 'Mankhool' }, lat: 25.2461, lng: 55.2922 },
  { id: 'al_satwa', name: { ar: 'السطوة', en: 'Al Satwa' }, lat: 25.2219, lng: 55.2746 },
  { id: 'zaabeel', name: { ar: 'زعبيل', en: "Za'abeel" }, lat: 25.2254, lng: 55.305 },
  {
    id: 'downtown_dubai',
    name: { ar: 'وسط مدينة دبي', en: 'Downtown Dubai' },
    lat: 25.1941,
    lng: 55.2781,
  },
  {
    id: 'business_bay',
    name: { ar: 'الخليج التجاري', en: 'Business Bay' },
    lat: 25.1854,
    lng: 55.2697,
  },
  {
    id: 'dubai_international_financial_centre',
    name: { ar: 'مركز دبي المالي العالمي', en: 'Dubai International Financial Centre' },
    lat: 25.2106,
    lng: 55.2779,
  },
  { id: 'jumeirah', name: { ar: 'جميرا', en: 'Jumeirah' }, lat: 25.208, lng: 55.2497 },
  { id: 'al_wasl', name: { ar: 'الوصل', en: 'Al Wasl' }, lat: 25.1988, lng: 55.2557 },
  { id: 'al_safa', name: { ar: 'الصفا', en: 'Al Safa' }, lat: 25.1705, lng: 55.2334 },
  { id: 'umm_suqeim', name: { ar: 'أم سقيم', en: 'Umm Suqeim' }, lat: 25.1549, lng: 55.2101 },
  { id: 'al_sufouh', name: { ar: 'الصفوح', en: 'Al Sufouh' }, lat: 25.1201, lng: 55.1829 },
  {
    id: 'palm_jumeirah',
    name: { ar: 'نخلة جميرا', en: 'Palm Jumeirah' },
    lat: 25.1161,
    lng: 55.1351,
  },
  {
    id: 'dubai_internet_city',
    name: { ar: 'مدينة دبي للإنترنت', en: 'Dubai Internet City' },
    lat: 25.0954,
    lng: 55.1617,
  },
  { id: 'dubai_marina', name: { ar: 'مرسى دبي', en: 'Dubai Marina' }, lat: 25.0852, lng: 55.1465 },
  { id: 'al_furjan', name: { ar: 'الفرجان', en: 'Al Furjan' }, lat: 25.0265, lng: 55.1457 },
  { id: 'jebel_ali', name: { ar: 'جبل علي', en: 'Jebel Ali' }, lat: 25.0025, lng: 55.1081 },
  {
    id: 'dubai_investments_park',
    name: { ar: 'مجمع دبي للاستثمار', en: 'Dubai Investments Park' },
    lat: 25.0083,
    lng: 55.1568,
  },
  {
    id: 'dubai_sports_city',
    name: { ar: 'مدينة دبي الرياضية', en: 'Dubai Sports City' },
    lat: 25.0388,
    lng: 55.2172,
  },
  { id: 'motor_city', name: { ar: 'موتور سيتي', en: 'Motor City' }, lat: 25.0459, lng: 55.241 },
  {
    id: 'dubai_silicon_oasis',
    name: { ar: 'واحة دبي للسيليكون', en: 'Dubai Silicon Oasis' },
    lat: 25.1198,
    lng: 55.3872,
  },
  {
    id: 'international_city',
    name: { ar: 'المدينة العالمية', en: 'International City' },
    lat: 25.1638,
    lng: 55.4099,
  },
  { id: 'al_warqaa', name: { ar: 'الورقاء', en: 'Al Warqaa' }, lat: 25.1927, lng: 55.4201 },
  { id: 'mirdif', name: { ar: 'مردف', en: 'Mirdif' }, lat: 25.2244, lng: 55.4141 },
  { id: 'al_rashidiya', name: { ar: 'الراشدية', en: 'Al Rashidiya' }, lat: 25.225, lng: 55.3895 },
  {
    id: 'dubai_festival_city',
    name: { ar: 'دبي فستيفال سيتي', en: 'Dubai Festival City' },
    lat: 25.2218,
    lng: 55.3573,
  },
  { id: 'al_qusais', name: { ar: 'القصيص', en: 'Al Qusais' }, lat: 25.2793, lng: 55.37 },
  { id: 'al_twar', name: { ar: 'الطوار', en: 'Al Twar' }, lat: 25.2715, lng: 55.3616 },
  { id: 'al_mizhar', name: { ar: 'المزهر', en: 'Al Mizhar' }, lat: 25.248, lng: 55.4413 },
  { id: 'al_khawaneej', name: { ar: 'الخوانيج', en: 'Al Khawaneej' }, lat: 25.2488, lng: 55.4855 },
  { id: 'abu_hail', name: { ar: 'أبو هيل', en: 'Abu Hail' }, lat: 25.2841, lng: 55.3315 },
  { id: 'naif', name: { ar: 'نايف', en: 'Naif' }, lat: 25.2714, lng: 55.3032 },
  { id: 'hatta', name: { ar: 'حتا', en: 'Hatta' }, lat: 24.8007, lng: 56.1273 },
];

/** About 900 m. */
const MAX_OFFSET_DEGREES = 0.008;

/** Returns a point near `center` that depends on `seed` alone. */
export function getSeededPointNear(seed: string, center: Coordinates): Coordinates {
  function shiftCoordinate(axis: keyof Coordinates): number {
    const offset = (2 * getSeededFraction(`${seed}:${axis}`) - 1) * MAX_OFFSET_DEGREES;
    return Number((center[axis] + offset).toFixed(5));
  }
  return { lat: shiftCoordinate('lat'), lng: shiftCoordinate('lng') };
}
