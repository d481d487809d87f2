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
  transactions_zero: 'لا معاملات',
  transactions_one: 'معاملة واحدة',
  transactions_two: 'معاملتان',
  transactions_few: '{{count, number}} معاملات',
  transactions_many: '{{count, number}} معاملة',
  transactions_other: '{{count, number}} معاملة',
};
