import type { ArabicDictionary } from '../arabic-dictionary';
import type { landTransactions as english } from '../en/land-transactions';

export const landTransactions: ArabicDictionary<typeof english> = {
  title: 'التصرفات العقارية',
  interval: 'الفترة',
  intervals: { daily: 'يومي', monthly: 'شهري' },
  measure: 'المؤشر',
  measures: { value: 'القيمة', count: 'العدد' },
  listTitles: { daily: 'حسب اليوم', monthly: 'حسب الشهر' },
  value: '{{dirhams}} د.إ',
  transactions_zero: 'لا تصرفات',
  transactions_one: 'تصرف واحد',
  transactions_two: 'تصرفان',
  transactions_few: '{{count, number}} تصرفات',
  transactions_many: '{{count, number}} تصرفًا',
  transactions_other: '{{count, number}} تصرف',
};
