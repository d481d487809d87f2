import type { Service } from './service';

export const BUSINESS_SERVICES: Service[] = [
  {
    id: 'licences',
    category: 'business',
    agency: 'economy',
    access: 'account',
    route: '/licences',
    icon: 'storefront',
    name: { ar: 'الرخص التجارية', en: 'Trade licences' },
    keywords: {
      ar: 'رخصة ترخيص تجديد شركة مؤسسة محل اقتصادية',
      en: 'license renew renewal business company shop commercial ded',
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
    name: { ar: 'حجز الأسماء التجارية', en: 'Trade name reservation' },
    keywords: {
      ar: 'اسم تجاري شركة مشروع محل تأسيس تسجيل اقتصادية',
      en: 'reserve book register company business brand shop availability ded',
    },
  },
];
