import type { ArabicDictionary } from '../arabic-dictionary';
import type { tenancy as english } from '../en/tenancy';

export const tenancy: ArabicDictionary<typeof english> = {
  title: 'عقود الإيجار',
  statuses: { active: 'سارٍ', expired: 'منتهٍ', pending: 'قيد الانتظار' },
  number: 'رقم العقد',
  start: 'تاريخ البدء',
  end: 'تاريخ الانتهاء',
  annualRent: 'الإيجار السنوي',
  checkIncrease: 'احتساب زيادة الإيجار',
  emptyTitle: 'لا توجد عقود إيجار',
  emptyMessage: 'يظهر العقد هنا بعد تسجيله باسمك.',
};
