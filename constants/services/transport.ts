import type { Service } from './service';

export const TRANSPORT_SERVICES: Service[] = [
  {
    id: 'fare_card_topup',
    category: 'transport',
    agency: 'fare_card',
    access: 'account',
    route: '/top-ups/fare_card',
    icon: 'contactless',
    name: { ar: 'تعبئة رصيد بطاقة المواصلات', en: 'Fare card top-up' },
    keywords: {
      ar: 'نول مترو حافلة باص ترام تذكرة شحن كرت',
      en: 'nol metro bus tram transit ticket topup recharge balance credit',
    },
  },
  {
    id: 'journey_planner',
    category: 'transport',
    agency: 'transport',
    access: 'public',
    route: '/journeys',
    icon: 'alt-route',
    name: { ar: 'مخطط الرحلات', en: 'Journey planner' },
    keywords: {
      ar: 'رحلة مسار طريق اتجاهات مواصلات مشوار تنقل مواعيد باص حافلة',
      en: 'trip route directions commute plan travel transit bus timings timetable how get',
    },
  },
  {
    id: 'metro_map',
    category: 'transport',
    agency: null,
    access: 'public',
    route: '/metro-map',
    icon: 'map',
    name: { ar: 'خريطة المترو', en: 'Metro map' },
    keywords: {
      ar: 'قطار محطات الخط الأحمر الأخضر ترام',
      en: 'train subway underground stations red green line tram',
    },
  },
  {
    id: 'taxi',
    category: 'transport',
    agency: null,
    access: 'public',
    route: '/taxi',
    icon: 'local-taxi',
    name: { ar: 'سيارة أجرة', en: 'Taxi' },
    keywords: { ar: 'تاكسي تكسي حجز طلب توصيل', en: 'cab book call ride pickup' },
  },
  {
    id: 'flight_arrivals',
    category: 'transport',
    agency: 'airports',
    access: 'public',
    route: '/flights/arrivals',
    icon: 'flight-land',
    name: { ar: 'الرحلات القادمة', en: 'Flight arrivals' },
    keywords: {
      ar: 'مطار طيران طائرة طيارة رحلة وصول هبوط استقبال تأخير',
      en: 'airport dxb plane flights landing pick up terminal delay status',
    },
  },
  {
    id: 'flight_departures',
    category: 'transport',
    agency: 'airports',
    access: 'public',
    route: '/flights/departures',
    icon: 'flight-takeoff',
    name: { ar: 'الرحلات المغادرة', en: 'Flight departures' },
    keywords: {
      ar: 'مطار طيران طائرة طيارة رحلة سفر إقلاع صعود تأخير',
      en: 'airport dxb plane flights travel take off boarding terminal delay status',
    },
  },
];
