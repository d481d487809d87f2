import type { ArabicDictionary } from '../arabic-dictionary';
import type { lookup as english } from '../en/lookup';

export const lookup: ArabicDictionary<typeof english> = {
  required: 'أدخل الرقم',
  notFoundTitle: 'لا توجد نتائج لهذا الرقم',
  notFoundMessage: 'تحقق من الرقم وحاول مجددًا. الصيغة المطلوبة: {{formatHint}}.',
};
