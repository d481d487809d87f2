import type { Service } from './service';

export const FAMILY_SERVICES: Service[] = [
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
];
