import type { MappedStreet } from '../../../src/modules/roads/gateway.js';
import type { Coordinates } from '../../../src/schemas/coordinates.js';

/** `points` is a space-separated list of "lat,lng". */
function parsePath(points: string): Coordinates[] {
  return points.split(' ').map((point) => {
    const [lat, lng] = point.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  });
}

/** Centre lines and limits are approximate: simulator data, not driving advice. */
export const STREET_FIXTURES: MappedStreet[] = [
  {
    id: 'airport-road',
    name: { ar: 'شارع المطار', en: 'Airport Road' },
    area: { ar: 'القرهود', en: 'Al Garhoud' },
    speedLimitKph: 80,
    path: parsePath('25.2585,55.328 25.247,55.353 25.232,55.393'),
  },
  {
    id: 'al-ittihad-road',
    name: { ar: 'شارع الاتحاد', en: 'Al Ittihad Road' },
    area: { ar: 'الممزر', en: 'Al Mamzar' },
    speedLimitKph: 80,
    path: parsePath('25.26,55.337 25.28,55.35 25.299,55.363'),
  },
  {
    id: 'al-khail-road',
    name: { ar: 'شارع الخيل', en: 'Al Khail Road' },
    area: { ar: 'الخليج التجاري', en: 'Business Bay' },
    speedLimitKph: 100,
    path: parsePath('25.06,55.195 25.12,55.245 25.177,55.282 25.198,55.312'),
  },
  {
    id: 'al-khawaneej-street',
    name: { ar: 'شارع الخوانيج', en: 'Al Khawaneej Street' },
    area: { ar: 'الخوانيج', en: 'Al Khawaneej' },
    speedLimitKph: 100,
    path: parsePath('25.235,55.41 25.235,55.45 25.228,55.51'),
  },
  {
    id: 'al-maktoum-road',
    name: { ar: 'شارع آل مكتوم', en: 'Al Maktoum Road' },
    area: { ar: 'ديرة', en: 'Deira' },
    speedLimitKph: 60,
    path: parsePath('25.268,55.31 25.2585,55.326'),
  },
  {
    id: 'al-nahda-street',
    name: { ar: 'شارع النهدة', en: 'Al Nahda Street' },
    area: { ar: 'القصيص', en: 'Al Qusais' },
    speedLimitKph: 80,
    path: parsePath('25.283,55.354 25.273,55.37 25.262,55.388'),
  },
  {
    id: 'al-rigga-road',
    name: { ar: 'شارع الرقة', en: 'Al Rigga Road' },
    area: { ar: 'ديرة', en: 'Deira' },
    speedLimitKph: 60,
    path: parsePath('25.266,55.315 25.262,55.329'),
  },
  {
    id: 'al-satwa-road',
    name: { ar: 'شارع السطوة', en: 'Al Satwa Road' },
    area: { ar: 'السطوة', en: 'Al Satwa' },
    speedLimitKph: 60,
    path: parsePath('25.235,55.279 25.215,55.265'),
  },
  {
    id: 'al-wasl-road',
    name: { ar: 'شارع الوصل', en: 'Al Wasl Road' },
    area: { ar: 'الوصل', en: 'Al Wasl' },
    speedLimitKph: 70,
    path: parsePath('25.233,55.27 25.196,55.248 25.135,55.197'),
  },
  {
    id: 'baniyas-road',
    name: { ar: 'شارع بني ياس', en: 'Baniyas Road' },
    area: { ar: 'ديرة', en: 'Deira' },
    speedLimitKph: 70,
    path: parsePath('25.268,55.297 25.264,55.312 25.252,55.329'),
  },
  {
    id: 'dubai-al-ain-road',
    name: { ar: 'طريق دبي العين', en: 'Dubai–Al Ain Road' },
    area: { ar: 'واحة دبي للسيليكون', en: 'Dubai Silicon Oasis' },
    speedLimitKph: 100,
    path: parsePath('25.185,55.312 25.117,55.372 25.06,55.425'),
  },
  {
    id: 'emirates-road',
    name: { ar: 'شارع الإمارات', en: 'Emirates Road' },
    area: { ar: 'العوير', en: 'Al Awir' },
    speedLimitKph: 110,
    path: parsePath('24.96,55.24 25.06,55.41 25.18,55.505 25.26,55.54'),
  },
  {
    id: 'financial-centre-road',
    name: { ar: 'شارع المركز المالي', en: 'Financial Centre Road' },
    area: { ar: 'وسط مدينة دبي', en: 'Downtown Dubai' },
    speedLimitKph: 70,
    path: parsePath('25.205,55.272 25.2,55.281 25.19,55.293'),
  },
  {
    id: 'hessa-street',
    name: { ar: 'شارع حصة', en: 'Hessa Street' },
    area: { ar: 'البرشاء', en: 'Al Barsha' },
    speedLimitKph: 80,
    path: parsePath('25.107,55.18 25.075,55.205 25.048,55.229'),
  },
  {
    id: 'jumeirah-street',
    name: { ar: 'شارع جميرا', en: 'Jumeirah Street' },
    area: { ar: 'جميرا', en: 'Jumeirah' },
    speedLimitKph: 70,
    path: parsePath('25.236,55.267 25.2,55.238 25.138,55.191'),
  },
  {
    id: 'khalid-bin-al-waleed-road',
    name: { ar: 'شارع خالد بن الوليد', en: 'Khalid bin Al Waleed Road' },
    area: { ar: 'بر دبي', en: 'Bur Dubai' },
    speedLimitKph: 60,
    path: parsePath('25.259,55.288 25.255,55.304 25.248,55.312'),
  },
  {
    id: 'king-salman-bin-abdulaziz-street',
    name: { ar: 'شارع الملك سلمان بن عبدالعزيز', en: 'King Salman bin Abdulaziz Street' },
    area: { ar: 'مرسى دبي', en: 'Dubai Marina' },
    speedLimitKph: 70,
    path: parsePath('25.072,55.13 25.09,55.149 25.125,55.182'),
  },
  {
    id: 'oud-metha-road',
    name: { ar: 'شارع عود ميثاء', en: 'Oud Metha Road' },
    area: { ar: 'عود ميثاء', en: 'Oud Metha' },
    speedLimitKph: 80,
    path: parsePath('25.245,55.315 25.22,55.315 25.2,55.313'),
  },
  {
    id: 'ras-al-khor-road',
    name: { ar: 'شارع رأس الخور', en: 'Ras Al Khor Road' },
    area: { ar: 'رأس الخور', en: 'Ras Al Khor' },
    speedLimitKph: 100,
    path: parsePath('25.183,55.315 25.185,55.37 25.176,55.41'),
  },
  {
    id: 'sheikh-mohammed-bin-rashid-boulevard',
    name: { ar: 'بوليفارد الشيخ محمد بن راشد', en: 'Sheikh Mohammed bin Rashid Boulevard' },
    area: { ar: 'وسط مدينة دبي', en: 'Downtown Dubai' },
    speedLimitKph: 40,
    path: parsePath(
      '25.2008,55.2765 25.1978,55.2722 25.1925,55.2735 25.1912,55.2795 25.1962,55.2845',
    ),
  },
  {
    id: 'sheikh-mohammed-bin-zayed-road',
    name: { ar: 'شارع الشيخ محمد بن زايد', en: 'Sheikh Mohammed bin Zayed Road' },
    area: { ar: 'مردف', en: 'Mirdif' },
    speedLimitKph: 110,
    path: parsePath('24.99,55.135 25.05,55.225 25.075,55.31 25.16,55.39 25.23,55.405 25.29,55.41'),
  },
  {
    id: 'sheikh-rashid-road',
    name: { ar: 'شارع الشيخ راشد', en: 'Sheikh Rashid Road' },
    area: { ar: 'الكرامة', en: 'Al Karama' },
    speedLimitKph: 100,
    path: parsePath('25.25,55.285 25.233,55.31 25.232,55.335 25.25,55.337'),
  },
  {
    id: 'sheikh-zayed-road',
    name: { ar: 'شارع الشيخ زايد', en: 'Sheikh Zayed Road' },
    area: { ar: 'من المركز التجاري إلى جبل علي', en: 'Trade Centre to Jebel Ali' },
    speedLimitKph: 100,
    path: parsePath(
      '25.229,55.287 25.201,55.269 25.156,55.228 25.121,55.2 25.08,55.147 25.027,55.101',
    ),
  },
  {
    id: 'umm-suqeim-street',
    name: { ar: 'شارع أم سقيم', en: 'Umm Suqeim Street' },
    area: { ar: 'البرشاء', en: 'Al Barsha' },
    speedLimitKph: 90,
    path: parsePath('25.136,55.191 25.105,55.215 25.06,55.255'),
  },
];
