import type { Service } from './service';

export const HOUSING_SERVICES: Service[] = [
  {
    id: 'rent_calculator',
    category: 'housing',
    agency: 'land',
    access: 'public',
    route: '/rent-calculator',
    icon: 'calculate',
    name: { ar: 'حاسبة زيادة الإيجار', en: 'Rent increase calculator' },
    keywords: {
      ar: 'مؤشر إيجارات ريرا مالك مستأجر رفع أجرة شقة',
      en: 'rera rental index landlord tenant raise hike cap',
    },
  },
  {
    id: 'loan_calculator',
    category: 'housing',
    agency: null,
    access: 'national',
    route: '/loan-calculator',
    icon: 'account-balance',
    name: { ar: 'حاسبة قرض الإسكان', en: 'Housing loan calculator' },
    keywords: {
      ar: 'قروض قسط أقساط تمويل رهن بيت مسكن مواطن',
      en: 'mortgage instalment installment monthly payment finance home emirati',
    },
  },
  {
    id: 'housing_applications',
    category: 'housing',
    agency: 'housing',
    access: 'national',
    route: '/housing-applications',
    icon: 'real-estate-agent',
    name: { ar: 'طلبات الإسكان', en: 'Housing applications' },
    keywords: {
      ar: 'حالة طلب منحة أرض قرض بناء مسكن مواطن',
      en: 'status grant land plot loan home emirati',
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
      ar: 'تصليح إصلاح عطل مسكن منزل بيت تكييف مكيف سباكة تسرب إسكان خربان',
      en: 'repair fix home house ac air conditioning plumbing leak housing broken',
    },
  },
  {
    id: 'land_transactions',
    category: 'housing',
    agency: 'land',
    access: 'public',
    route: '/land-transactions',
    icon: 'insights',
    name: { ar: 'التصرفات العقارية', en: 'Land transactions' },
    keywords: {
      ar: 'أراضي عقارات عقار معاملات مبيعات صفقات سوق أملاك أسعار',
      en: 'real estate property sales deals market statistics dld prices',
    },
  },
  {
    id: 'tenancy_contracts',
    category: 'housing',
    agency: 'land',
    access: 'account',
    route: '/tenancy',
    icon: 'apartment',
    name: { ar: 'عقود الإيجار', en: 'Tenancy contracts' },
    keywords: {
      ar: 'إيجاري عقد سكن شقة فيلا مستأجر عقار تجديد',
      en: 'ejari lease rent rental agreement flat apartment villa tenant renewal',
    },
  },
];
