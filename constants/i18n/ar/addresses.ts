import type { ArabicDictionary } from '../arabic-dictionary';
import type { addresses as english } from '../en/addresses';

export const addresses: ArabicDictionary<typeof english> = {
  title: 'البحث عن عنوان',
  search: 'رمز المبنى أو اسمه أو المنطقة',
  introductionTitle: 'اعثر على أي مبنى',
  introduction:
    'أدخل الرمز المكوّن من 10 أرقام على لوحة المدخل، أو ابحث باسم المبنى أو الشارع أو المنطقة.',
  buildingCode: 'رمز المبنى',
  showAll: 'عرض كل النتائج',
  emptyTitle: 'لم نجد هذا العنوان',
  emptyMessage: 'تحقق من الإملاء، أو استخدم كلمات أقل.',
};
