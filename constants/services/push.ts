import type { Service } from './service';

export const PUSH_SERVICES: Service[] = [
  {
    id: 'speed_limits',
    category: 'driving',
    agency: 'police',
    access: 'public',
    route: '/speed-limits',
    icon: 'speed',
    name: { ar: 'حدود السرعة', en: 'Speed limits' },
    keywords: {
      ar: 'رادار السرعة القصوى المسموحة شارع شوارع طريق طرق',
      en: 'radar camera maximum street road highway kph how fast',
    },
  },
  {
    id: 'accident_alerts',
    category: 'driving',
    agency: 'police',
    access: 'public',
    route: '/accidents',
    icon: 'car-crash',
    name: { ar: 'تنبيهات الحوادث', en: 'Accident alerts' },
    keywords: {
      ar: 'حادث مرور زحمة ازدحام إغلاق طريق تصادم حركة السير',
      en: 'traffic jam crash collision congestion road closure',
    },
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
