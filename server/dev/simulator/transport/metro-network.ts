import type { LocalizedText } from '../../../src/schemas/common.js';
import type { Coordinates } from '../../../src/schemas/coordinates.js';

export interface Station extends Coordinates {
  name: LocalizedText;
}

/** The stations that one train serves, from terminus to terminus. */
interface MetroRoute {
  lineName: LocalizedText;
  lineColor: string;
  stations: Station[];
}

function createStation(en: string, lat: number, lng: number, ar: string): Station {
  return { name: { ar, en }, lat, lng };
}

const UNION = createStation('Union', 25.2662, 55.3139, 'الاتحاد');
const BURJUMAN = createStation('BurJuman', 25.2549, 55.3043, 'برجمان');
const NATIONAL_PAINTS = createStation('National Paints', 25.0579, 55.1272, 'دهانات ناشونال');

const RED_TRUNK = [
  createStation('Centrepoint', 25.2301, 55.3916, 'سنتربوينت'),
  createStation('Emirates', 25.2412, 55.3658, 'طيران الإمارات'),
  createStation('Airport Terminal 3', 25.245, 55.3595, 'مبنى المطار 3'),
  createStation('Airport Terminal 1', 25.2485, 55.3525, 'مبنى المطار 1'),
  createStation('Al Garhoud', 25.2495, 55.34, 'القرهود'),
  createStation('City Centre Deira', 25.2541, 55.3302, 'سيتي سنتر ديرة'),
  createStation('Al Rigga', 25.2627, 55.3253, 'الرقة'),
  UNION,
  BURJUMAN,
  createStation('ADCB', 25.2445, 55.2982, 'بنك أبوظبي التجاري'),
  createStation('Max', 25.2336, 55.2922, 'ماكس'),
  createStation('World Trade Centre', 25.2248, 55.2849, 'المركز التجاري العالمي'),
  createStation('Emirates Towers', 25.2172, 55.2797, 'أبراج الإمارات'),
  createStation('Financial Centre', 25.2111, 55.2756, 'المركز المالي'),
  createStation('Burj Khalifa/Dubai Mall', 25.2014, 55.2694, 'برج خليفة/دبي مول'),
  createStation('Business Bay', 25.1913, 55.2604, 'الخليج التجاري'),
  createStation('Garmin', 25.1557, 55.2284, 'جارمن'),
  createStation('Equiti', 25.1268, 55.2078, 'إكويتي'),
  createStation('Mall of the Emirates', 25.1212, 55.2003, 'مول الإمارات'),
  createStation('InsuranceMarket', 25.1148, 55.1908, 'إنشورانس ماركت'),
  createStation('Dubai Internet City', 25.1021, 55.1736, 'مدينة دبي للإنترنت'),
  createStation('Al Fardan Exchange', 25.0889, 55.1581, 'الفردان للصرافة'),
  createStation('Sobha Realty', 25.08, 55.1475, 'شوبا العقارية'),
  createStation('DMCC', 25.0709, 55.1386, 'مركز دبي للسلع المتعددة'),
  NATIONAL_PAINTS,
];

const JEBEL_ALI_BRANCH = [
  createStation('Ibn Battuta', 25.0467, 55.1175, 'ابن بطوطة'),
  createStation('Energy', 25.0264, 55.1013, 'الطاقة'),
  createStation('Danube', 25.0013, 55.0957, 'دانوب'),
  createStation('Life Pharmacy', 24.9776, 55.091, 'صيدلية لايف'),
];

/** The coordinates of this branch are estimates. */
const EXPO_BRANCH = [
  createStation('The Gardens', 25.0435, 55.135, 'ذا جاردنز'),
  createStation('Discovery Gardens', 25.0353, 55.1454, 'ديسكفري جاردنز'),
  createStation('Al Furjan', 25.0305, 55.1522, 'الفرجان'),
  createStation('Jumeirah Golf Estates', 25.0178, 55.1633, 'عقارات جميرا للجولف'),
  createStation('Dubai Investment Park', 25.0058, 55.1558, 'مجمع دبي للاستثمار'),
  createStation('Expo 2020', 24.9634, 55.1462, 'إكسبو 2020'),
];

const GREEN_STATIONS = [
  createStation('e&', 25.2548, 55.401, 'إي آند'),
  createStation('Al Qusais', 25.2625, 55.3875, 'القصيص'),
  createStation('Dubai Airport Free Zone', 25.2699, 55.3749, 'المنطقة الحرة لمطار دبي'),
  createStation('Al Nahda', 25.2732, 55.3693, 'النهدة'),
  createStation('Stadium', 25.2778, 55.3615, 'الاستاد'),
  createStation('Al Qiyadah', 25.2777, 55.3527, 'القيادة'),
  createStation('Abu Hail', 25.2753, 55.3463, 'أبو هيل'),
  createStation('Abu Baker Al Siddique', 25.2708, 55.3329, 'أبو بكر الصديق'),
  createStation('Salah Al Din', 25.2704, 55.3203, 'صلاح الدين'),
  UNION,
  createStation('Baniyas Square', 25.2691, 55.3077, 'بني ياس'),
  createStation('Gold Souq', 25.2761, 55.3017, 'سوق الذهب'),
  createStation('Al Ras', 25.2687, 55.2938, 'الراس'),
  createStation('Al Ghubaiba', 25.265, 55.2889, 'الغبيبة'),
  createStation('Sharaf DG', 25.2582, 55.2974, 'شرف دي جي'),
  BURJUMAN,
  createStation('Oud Metha', 25.2437, 55.3159, 'عود ميثاء'),
  createStation('Dubai Healthcare City', 25.2309, 55.3228, 'مدينة دبي الطبية'),
  createStation('Al Jadaf', 25.225, 55.3336, 'الجداف'),
  createStation('Creek', 25.219, 55.3389, 'الخور'),
];

const RED_LINE = { lineName: { ar: 'الخط الأحمر', en: 'Red Line' }, lineColor: '#D3302F' };
const GREEN_LINE = { lineName: { ar: 'الخط الأخضر', en: 'Green Line' }, lineColor: '#1E8543' };

export const METRO_ROUTES: MetroRoute[] = [
  { ...RED_LINE, stations: [...RED_TRUNK, ...JEBEL_ALI_BRANCH] },
  { ...RED_LINE, stations: [...RED_TRUNK, ...EXPO_BRANCH] },
  { ...GREEN_LINE, stations: GREEN_STATIONS },
];

export const INTERCHANGES = [UNION, BURJUMAN, NATIONAL_PAINTS];

export const STATIONS = [...new Set(METRO_ROUTES.flatMap((route) => route.stations))];
