import type { Service } from './service';

export const EDUCATION_SERVICES: Service[] = [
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
