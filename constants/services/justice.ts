import type { Service } from './service';

export const JUSTICE_SERVICES: Service[] = [
  {
    id: 'violation_report',
    category: 'justice',
    agency: 'police',
    access: 'account',
    route: '/violations',
    icon: 'report',
    name: { ar: 'بلاغات المخالفات', en: 'Violation reports' },
    keywords: {
      ar: 'بلاغ إبلاغ تبليغ مخالفة شرطة إزعاج ضوضاء تخريب تسول قيادة متهورة',
      en: 'police offence crime noise vandalism begging reckless dangerous driver',
    },
  },
  {
    id: 'police_stations',
    category: 'justice',
    agency: null,
    access: 'public',
    route: '/places/police_station',
    icon: 'local-police',
    name: { ar: 'مراكز الشرطة', en: 'Police stations' },
    keywords: { ar: 'مركز مخفر قسم أمن أقرب', en: 'station officer security nearest' },
  },
  {
    id: 'court_cases',
    category: 'justice',
    agency: 'courts',
    access: 'account',
    route: '/court-cases',
    icon: 'gavel',
    name: { ar: 'قضايا المحاكم', en: 'Court cases' },
    keywords: {
      ar: 'قضية دعوى محكمة جلسة حكم قاضي استئناف استعلام قضيتي',
      en: 'lawsuit hearing judge judgment trial appeal legal status',
    },
  },
  {
    id: 'emergency_numbers',
    category: 'justice',
    agency: null,
    access: 'public',
    route: '/emergency',
    icon: 'call',
    name: { ar: 'أرقام الطوارئ', en: 'Emergency numbers' },
    keywords: {
      ar: 'شرطة إسعاف حريق إطفاء دفاع مدني نجدة رقم اتصال',
      en: 'police ambulance fire sos help 999 998 997 991 call',
    },
  },
];
