import type { ArabicDictionary } from '../arabic-dictionary';
import type { dates as english } from '../en/dates';

export const dates: ArabicDictionary<typeof english> = {
  day: 'اليوم',
  month: 'الشهر',
  year: 'السنة',
  incomplete: 'اختر اليوم والشهر والسنة',
  nonexistent: 'هذا اليوم غير موجود في الشهر المختار. اختر يومًا آخر.',
  previousMonth: 'الشهر السابق',
  nextMonth: 'الشهر التالي',
};
