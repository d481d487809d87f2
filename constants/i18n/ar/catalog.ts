import type { ArabicDictionary } from '../arabic-dictionary';
import type { catalog as english } from '../en/catalog';

export const catalog: ArabicDictionary<typeof english> = {
  categories: {
    utilities: 'المرافق والفواتير',
    driving: 'القيادة',
    transport: 'المواصلات',
    general: 'خدمات عامة',
    islam: 'إسلاميات',
    health: 'الصحة',
    visas: 'التأشيرات',
    housing: 'الإسكان',
    justice: 'الأمن والعدل',
    education: 'التعليم',
    business: 'الأعمال',
  },
  partlyUnavailable: 'بعض الخدمات غير متاحة',
  searchServices: 'ابحث عن خدمة',
  recentlyUsed: 'المستخدمة مؤخرًا',
  browseCategories: 'تصفّح حسب الفئة',
  noResults: 'لا توجد خدمة تطابق «{{query}}». جرّب كلمة أخرى أو إحدى الفئات أدناه.',
};
