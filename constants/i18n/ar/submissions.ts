import type { ArabicDictionary } from '../arabic-dictionary';
import type { submissions as english } from '../en/submissions';

export const submissions: ArabicDictionary<typeof english> = {
  submit: 'إرسال',
  choiceRequired: 'اختر أحد هذه الخيارات',
  incomplete: 'أكمل الحقول المشار إليها أعلاه.',
  textCounter: 'عدد الأحرف: {{length, number}} من {{maxLength, number}}',
  textTooShort: 'اكتب {{minLength, number}} أحرف على الأقل',
  textTooLong: 'اختصر النص إلى {{maxLength, number}} حرف. عدد أحرفه الآن {{length, number}}.',
  draftRestored: 'احتفظنا بمسودتك.',
  discard: 'حذف',
  discardTitle: 'حذف هذه المسودة؟',
  discardMessage: 'سيُحذف من ليوان ما كتبته وأي صورة أرفقتها.',
  confirmDiscard: 'حذف المسودة',
  sent: 'أُرسل برقم {{number, ltr}}',
  sentOn: 'تاريخ الإرسال',
  updatedOn: 'آخر تحديث',
  content: 'ما أرسلته',
  statuses: {
    submitted: 'تم الإرسال',
    in_review: 'قيد المراجعة',
    resolved: 'تمت المعالجة',
    closed: 'تم الإغلاق',
    open: 'مفتوح',
    scheduled: 'تم تحديد موعد',
    done: 'مكتمل',
  },
};
