import type { ArabicDictionary } from '../arabic-dictionary';
import type { feedback as english } from '../en/feedback';

export const feedback: ArabicDictionary<typeof english> = {
  title: 'الملاحظات والشكاوى',
  listTitle: 'تذاكري',
  detailTitle: 'التذكرة',
  create: 'مراسلة جهة',
  emptyTitle: 'لا توجد تذاكر بعد',
  emptyMessage: 'أرسل ملاحظة أو شكوى إلى أي جهة، وتابعها من هنا.',
  agency: 'الجهة',
  agencyRequired: 'اختر الجهة المعنية',
  type: 'النوع',
  types: {
    feedback: 'ملاحظة',
    complaint: 'شكوى',
  },
  text: 'رسالتك',
  textPlaceholder: 'ماذا حدث، وما الإجراء الذي تطلبه؟',
  number: 'رقم التذكرة',
  statusHint: 'سنرسل إليك إشعارًا عندما تحدّث الجهة هذه التذكرة.',
};
