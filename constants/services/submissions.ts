import type { Service } from './service';

export const SUBMISSIONS_SERVICES: Service[] = [
  {
    id: 'shipment_tracking',
    category: 'general',
    agency: 'post',
    access: 'public',
    route: '/shipments',
    icon: 'local-shipping',
    name: { ar: 'تتبّع شحنة', en: 'Track a shipment' },
    keywords: {
      ar: 'بريد طرد طرود شحنات رسالة مسجل توصيل تعقب طلبية',
      en: 'post postal mail parcel package letter registered delivery courier tracking',
    },
  },
  {
    id: 'shipping_rates',
    category: 'general',
    agency: 'post',
    access: 'public',
    route: '/shipping-rates',
    icon: 'scale',
    name: { ar: 'أسعار الشحن', en: 'Shipping rates' },
    keywords: {
      ar: 'بريد إرسال طرد تكلفة سعر رسوم وزن حاسبة',
      en: 'post postage send parcel package price cost weight courier calculator',
    },
  },
  {
    id: 'feedback',
    category: 'general',
    agency: null,
    access: 'account',
    route: '/feedback',
    icon: 'rate-review',
    name: { ar: 'الملاحظات والشكاوى', en: 'Feedback and complaints' },
    keywords: {
      ar: 'شكوى اشتكي ملاحظة اقتراح رأي شكر تذكرة تذاكري مشكلة',
      en: 'complain suggestion compliment tickets problem contact support',
    },
  },
  {
    id: 'maintenance_requests',
    category: 'housing',
    agency: 'housing',
    access: 'national',
    route: '/maintenance',
    icon: 'home-repair-service',
    name: { ar: 'طلبات الصيانة', en: 'Maintenance requests' },
    keywords: {
      ar: 'تصليح إصلاح عطل مسكن منزل بيت تكييف مكيف سباكة تسرب إسكان',
      en: 'repair fix home house ac air conditioning plumbing leak housing',
    },
  },
  {
    id: 'violation_report',
    category: 'justice',
    agency: 'police',
    access: 'account',
    route: '/violations',
    icon: 'report',
    name: { ar: 'الإبلاغ عن مخالفة', en: 'Report a violation' },
    keywords: {
      ar: 'بلاغ بلاغات تبليغ شرطة إزعاج ضوضاء تخريب تسول قيادة متهورة',
      en: 'police offence crime noise vandalism begging reckless dangerous driver',
    },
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
      ar: 'قضية دعوى محكمة جلسة حكم قاضي استئناف استعلام',
      en: 'lawsuit hearing judge judgment trial appeal legal status',
    },
  },
];
