import type { Service } from './service';

export const VISA_SERVICES: Service[] = [
  {
    id: 'visas',
    category: 'visas',
    agency: 'residency',
    access: 'account',
    route: '/visas',
    icon: 'badge',
    name: { ar: 'تأشيراتي وأذوناتي', en: 'My visas and permits' },
    keywords: {
      ar: 'إقامة إقامتي تأشيرة فيزا إذن دخول انتهاء صلاحية جوازات',
      en: 'residency residence entry permit iqama expiry validity immigration gdrfa visa',
    },
  },
  {
    id: 'dependant_visas',
    category: 'visas',
    agency: 'residency',
    access: 'account',
    route: '/visas/dependants',
    icon: 'family-restroom',
    name: { ar: 'تأشيرات المكفولين', en: "Dependants' visas" },
    keywords: {
      ar: 'إقامة تأشيرة فيزا أسرة عائلة زوجة أبناء كفالة معالين تابعين عمالة زوجتي أولادي خادمة',
      en: 'dependents family sponsor spouse wife husband children maid residency entry permit',
    },
  },
  {
    id: 'visa_tracking',
    category: 'visas',
    agency: 'residency',
    access: 'account',
    route: '/visa-tracking',
    icon: 'manage-search',
    name: { ar: 'تتبّع طلب تأشيرة', en: 'Track a visa application' },
    keywords: {
      ar: 'حالة متابعة استعلام معاملة ملف إقامة فيزا زيارة سياحة إذن دخول',
      en: 'status file number entry permit visit tourist residency immigration tracking',
    },
  },
];
