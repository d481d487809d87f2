import type { ArabicDictionary } from '../arabic-dictionary';
import type { consumption as english } from '../en/consumption';

export const consumption: ArabicDictionary<typeof english> = {
  title: 'الاستهلاك',
  utility: 'نوع الخدمة',
  utilities: { electricity: 'الكهرباء', water: 'المياه' },
  quantities: { electricity: '{{quantity, number}} ك.و.س', water: '{{quantity, number}} جالون' },
  cubicMetres: '{{quantity}} م³',
  byMonth: 'حسب الشهر',
  noAccountMessage: 'اربط حساب الكهرباء والمياه لتتابع استهلاكك كل شهر.',
  emptyTitle: 'لا توجد قراءات بعد',
  emptyMessage: 'يظهر شهرك الأول هنا بعد قراءة العدّاد.',
};
