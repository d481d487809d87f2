import type { Service } from './service';

export const DRIVING_SERVICES: Service[] = [
  {
    id: 'fines',
    category: 'driving',
    agency: 'police',
    access: 'account',
    route: '/fines',
    icon: 'receipt-long',
    name: { ar: 'المخالفات المرورية', en: 'Traffic fines' },
    keywords: {
      ar: 'مخالفة مخالفات غرامة رادار سرعة مرور شرطة لوحة سيارة دفع سداد',
      en: 'ticket penalty radar speeding police plate car driving licence license pay',
    },
  },
  {
    id: 'vehicle_renewal',
    category: 'driving',
    agency: 'transport',
    access: 'account',
    route: '/vehicles',
    icon: 'directions-car',
    name: { ar: 'تجديد ترخيص المركبة', en: 'Vehicle renewal' },
    keywords: {
      ar: 'ملكية سيارة سيارتي مركباتي تسجيل استمارة لوحة انتهاء',
      en: 'mulkiya car vehicles registration renew rta plate expiry',
    },
  },
  {
    id: 'parking',
    category: 'driving',
    agency: 'transport',
    access: 'account',
    route: '/parking',
    icon: 'local-parking',
    name: { ar: 'المواقف', en: 'Parking' },
    keywords: {
      ar: 'موقف باركنج باركن وقوف تذكرة منطقة تمديد سيارة رسوم دفع',
      en: 'park parkin mparking meter zone ticket extend car rta pay',
    },
  },
  {
    id: 'trade_activities',
    category: 'business',
    agency: 'economy',
    access: 'public',
    route: '/trade-activities',
    icon: 'manage-search',
    name: { ar: 'الأنشطة التجارية', en: 'Trade activities' },
    keywords: {
      ar: 'نشاط اقتصادي رمز شركة مشروع تأسيس اقتصادية',
      en: 'activity code business company setup start ded economic',
    },
  },
  {
    id: 'trade_name_reservation',
    category: 'business',
    agency: 'economy',
    access: 'account',
    route: '/trade-names',
    icon: 'drive-file-rename-outline',
    name: { ar: 'حجز اسم تجاري', en: 'Trade name reservation' },
    keywords: {
      ar: 'أسماء شركة مشروع محل تأسيس تسجيل اقتصادية',
      en: 'reserve book register company business brand shop availability ded',
    },
  },
];
