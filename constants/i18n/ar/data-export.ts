import type { ArabicDictionary } from '../arabic-dictionary';
import type { dataExport as english } from '../en/data-export';

export const dataExport: ArabicDictionary<typeof english> = {
  title: 'تصدير بياناتي',
  introduction: 'احصل على سجلاتك ومدفوعاتك في ملف بيانات واحد. تُذكر الصور فيه دون محتواها.',
  included: 'ما يتضمنه الملف',
  warning: 'يستطيع كل من يحصل على الملف قراءته، فاحفظه في مكان خاص.',
  submit: 'تصدير ومشاركة',
  shareUnavailable: 'تعذّرت مشاركة الملف من هذا الجهاز. حاول مجددًا أو استخدم جهازًا آخر.',
};
