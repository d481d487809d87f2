import type { LocalizedText } from '../../../src/schemas/common.js';

interface Airline {
  code: string;
  name: LocalizedText;
  terminal: string;
}

// The names are invented. EK is the code that residents would try first.
const KHOR = { code: 'EK', name: { ar: 'طيران الخور', en: 'Khor Airways' }, terminal: '3' };
const NASEEM = { code: 'NS', name: { ar: 'طيران نسيم', en: 'Naseem Air' }, terminal: '2' };
const MERIDIAN = { code: 'M6', name: { ar: 'خطوط ميريديان', en: 'Meridian' }, terminal: '1' };

/** One daily departure, and an arrival from the same city under the next flight number. */
type RouteFixture = [
  airline: Airline,
  departureNumber: number,
  airportCode: string,
  city: LocalizedText,
  departureTime: string,
  arrivalTime: string,
];

export const ROUTE_FIXTURES: RouteFixture[] = [
  [MERIDIAN, 211, 'AMS', { ar: 'أمستردام', en: 'Amsterdam' }, '00:35', '22:50'],
  [NASEEM, 441, 'COK', { ar: 'كوتشي', en: 'Kochi' }, '01:20', '11:05'],
  [MERIDIAN, 231, 'FRA', { ar: 'فرانكفورت', en: 'Frankfurt' }, '01:55', '23:25'],
  [KHOR, 317, 'NRT', { ar: 'طوكيو', en: 'Tokyo' }, '02:40', '04:15'],
  [KHOR, 331, 'MNL', { ar: 'مانيلا', en: 'Manila' }, '03:30', '05:00'],
  [KHOR, 511, 'DEL', { ar: 'دلهي', en: 'Delhi' }, '04:20', '13:00'],
  [NASEEM, 333, 'KHI', { ar: 'كراتشي', en: 'Karachi' }, '05:15', '10:20'],
  [NASEEM, 43, 'MCT', { ar: 'مسقط', en: 'Muscat' }, '06:10', '09:35'],
  [KHOR, 815, 'RUH', { ar: 'الرياض', en: 'Riyadh' }, '06:55', '12:20'],
  [KHOR, 1, 'LHR', { ar: 'لندن', en: 'London' }, '07:45', '00:40'],
  [KHOR, 73, 'CDG', { ar: 'باريس', en: 'Paris' }, '08:20', '01:10'],
  [KHOR, 201, 'JFK', { ar: 'نيويورك', en: 'New York' }, '08:50', '07:55'],
  [KHOR, 371, 'BKK', { ar: 'بانكوك', en: 'Bangkok' }, '09:40', '02:05'],
  [KHOR, 413, 'SYD', { ar: 'سيدني', en: 'Sydney' }, '10:15', '05:40'],
  [MERIDIAN, 121, 'IST', { ar: 'إسطنبول', en: 'Istanbul' }, '11:05', '08:45'],
  [NASEEM, 53, 'KWI', { ar: 'الكويت', en: 'Kuwait City' }, '11:50', '16:15'],
  [MERIDIAN, 305, 'NBO', { ar: 'نيروبي', en: 'Nairobi' }, '12:35', '03:10'],
  [NASEEM, 21, 'BAH', { ar: 'المنامة', en: 'Manama' }, '13:20', '17:00'],
  [KHOR, 903, 'AMM', { ar: 'عمّان', en: 'Amman' }, '14:05', '21:55'],
  [KHOR, 15, 'LGW', { ar: 'لندن', en: 'London' }, '14:50', '07:10'],
  [KHOR, 923, 'CAI', { ar: 'القاهرة', en: 'Cairo' }, '15:30', '18:35'],
  [KHOR, 803, 'JED', { ar: 'جدة', en: 'Jeddah' }, '16:20', '14:30'],
  [NASEEM, 157, 'BEY', { ar: 'بيروت', en: 'Beirut' }, '17:10', '15:25'],
  [NASEEM, 17, 'DOH', { ar: 'الدوحة', en: 'Doha' }, '18:00', '21:15'],
  [MERIDIAN, 583, 'DAC', { ar: 'دكا', en: 'Dhaka' }, '18:45', '13:45'],
  [NASEEM, 711, 'TBS', { ar: 'تبليسي', en: 'Tbilisi' }, '19:35', '17:50'],
  [MERIDIAN, 649, 'CMB', { ar: 'كولومبو', en: 'Colombo' }, '20:25', '19:20'],
  [KHOR, 353, 'SIN', { ar: 'سنغافورة', en: 'Singapore' }, '21:15', '20:10'],
  [KHOR, 501, 'BOM', { ar: 'مومباي', en: 'Mumbai' }, '22:10', '06:25'],
  [NASEEM, 575, 'KTM', { ar: 'كاتماندو', en: 'Kathmandu' }, '23:20', '11:45'],
];
