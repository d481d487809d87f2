import type { ArabicDictionary } from '../arabic-dictionary';
import type { numbers as english } from '../en/numbers';

export const numbers: ArabicDictionary<typeof english> = {
  required: 'أدخل رقمًا',
  not_a_number: 'استخدم الأرقام فقط، مثل 150',
  negative: 'أدخل رقمًا دون إشارة السالب',
  zero: 'أدخل قيمة أكبر من صفر',
  too_many_decimals: 'استخدم أرقامًا أقل بعد الفاصلة العشرية',
  not_whole: 'أدخل عددًا صحيحًا',
  too_large: 'أدخل رقمًا أصغر',
};
