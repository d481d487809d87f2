import type { ArabicDictionary } from '../arabic-dictionary';
import type { courtCases as english } from '../en/court-cases';

export const courtCases: ArabicDictionary<typeof english> = {
  title: 'قضايا المحاكم',
  number: 'رقم القضية',
  formatHint: 'الرقم والسنة، مثل \u2066123/2024\u2069',
  find: 'البحث عن القضية',
  introductionTitle: 'تابع القضية وموعد جلستها القادمة',
  introductionMessage:
    'تجد الرقم في أعلى أوراق القضية. وإن تكرر الرقم في أكثر من محكمة فستظهر كل القضايا.',
  nextHearing: 'الجلسة القادمة',
  noHearing: 'لا توجد جلسة محددة',
  eventTitle: 'جلسة القضية {{number, ltr}}',
  statuses: {
    registered: 'مقيّدة',
    in_progress: 'قيد النظر',
    adjourned: 'مؤجّلة',
    judgment_issued: 'صدر الحكم',
    closed: 'مغلقة',
  },
};
