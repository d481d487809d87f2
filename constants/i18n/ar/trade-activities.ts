import type { ArabicDictionary } from '../arabic-dictionary';
import type { tradeActivities as english } from '../en/trade-activities';

export const tradeActivities: ArabicDictionary<typeof english> = {
  title: 'الأنشطة التجارية',
  search: 'اسم النشاط أو رمزه',
  emptyTitle: 'لا يوجد نشاط مطابق',
  emptyMessage: 'جرّب كلمة أخرى بالعربية أو الإنجليزية، أو الأرقام الأولى من الرمز.',
  code: 'رمز النشاط',
  sector: 'القطاع',
  licenceType: 'نوع الرخصة',
  licenceTypes: {
    commercial: 'رخصة تجارية',
    professional: 'رخصة مهنية',
    industrial: 'رخصة صناعية',
    tourism: 'رخصة سياحية',
  },
};
