import type { Service } from './service';

export const FAMILY_SERVICES: Service[] = [
  {
    id: 'events',
    category: 'general',
    agency: 'economy',
    access: 'public',
    route: '/events',
    icon: 'event',
    name: { ar: 'فعاليات المدينة', en: 'City events' },
    keywords: {
      ar: 'فعالية تقويم مهرجان مهرجانات حفل حفلات معرض معارض أنشطة ترفيه عطلة',
      en: 'event calendar whats on festival concert exhibition activities weekend',
    },
  },
  {
    id: 'doctors',
    category: 'health',
    agency: 'health',
    access: 'public',
    route: '/doctors',
    icon: 'person-search',
    name: { ar: 'الأطباء', en: 'Doctors' },
    keywords: {
      ar: 'طبيب طبيبة دكتور دكتورة أخصائي استشاري أسنان أطفال قلب جلدية دليل',
      en: 'doctor physician specialist dentist paediatrician pediatrician gp medical directory',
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
    id: 'schools',
    category: 'education',
    agency: 'education',
    access: 'public',
    route: '/education/schools',
    icon: 'backpack',
    name: { ar: 'المدارس', en: 'Schools' },
    keywords: {
      ar: 'مدرسة روضة حضانة ابتدائية ثانوية منهاج منهج رسوم تقييم تعليم',
      en: 'school kindergarten nursery primary secondary curriculum fees rating khda education',
    },
  },
  {
    id: 'universities',
    category: 'education',
    agency: 'education',
    access: 'public',
    route: '/education/universities',
    icon: 'school',
    name: { ar: 'الجامعات', en: 'Universities' },
    keywords: {
      ar: 'جامعة كلية معهد دبلوم بكالوريوس ماجستير دكتوراه دراسة تعليم عالي',
      en: 'university college institute degree diploma bachelor master phd study higher education',
    },
  },
];
