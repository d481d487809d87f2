import type { Service } from './service';

export const HEALTH_SERVICES: Service[] = [
  {
    id: 'doctors',
    category: 'health',
    agency: 'health',
    access: 'public',
    route: '/doctors',
    icon: 'person-search',
    name: { ar: 'الأطباء', en: 'Doctors' },
    keywords: {
      ar: 'طبيب طبيبة دكتور دكتورة أخصائي استشاري أسنان أطفال قلب جلدية دليل عيون نسائية',
      en: 'doctor physician specialist dentist paediatrician pediatrician gp medical directory gynecologist dermatologist',
    },
  },
  {
    id: 'health_facilities',
    category: 'health',
    agency: 'health',
    access: 'public',
    route: '/health-facilities',
    icon: 'medical-services',
    name: { ar: 'العيادات والمستشفيات', en: 'Clinics and hospitals' },
    keywords: {
      ar: 'عيادة مستشفى مستوصف مركز طبي صحي دليل',
      en: 'clinic hospital medical centre center health facility directory',
    },
  },
  {
    id: 'nearby_health_facilities',
    category: 'health',
    agency: null,
    access: 'public',
    route: '/places/health_facility',
    icon: 'near-me',
    name: { ar: 'أقرب العيادات والمستشفيات', en: 'Nearest clinics and hospitals' },
    keywords: {
      ar: 'مستشفى عيادة مركز صحي مستوصف قريب خريطة',
      en: 'hospital clinic medical centre nearby closest map',
    },
  },
  {
    id: 'vaccination_plan',
    category: 'health',
    agency: 'health',
    access: 'account',
    route: '/vaccinations',
    icon: 'vaccines',
    name: { ar: 'خطة التطعيم', en: 'Vaccination plan' },
    keywords: {
      ar: 'تطعيمات لقاح لقاحات تحصين جرعة جرعات طفل أطفال رضيع مولود جدول',
      en: 'vaccine vaccines immunisation immunization jab shots dose child children baby kids schedule',
    },
  },
  {
    id: 'pharmacies',
    category: 'health',
    agency: null,
    access: 'public',
    route: '/places/pharmacy',
    icon: 'local-pharmacy',
    name: { ar: 'الصيدليات', en: 'Pharmacies' },
    keywords: {
      ar: 'صيدلية دواء أدوية وصفة علاج أقرب قريبة',
      en: 'pharmacy chemist drugstore medicine prescription nearest medical store',
    },
  },
  {
    id: 'pharmacies_24h',
    category: 'health',
    agency: null,
    access: 'public',
    route: '/places/pharmacy?open24h=true',
    icon: 'nightlight',
    name: { ar: 'صيدليات 24 ساعة', en: '24-hour pharmacies' },
    keywords: {
      ar: 'صيدلية مناوبة ليلية مفتوحة مدار الساعة دواء',
      en: 'pharmacy chemist night late open duty 24h medicine',
    },
  },
];
