import type { ArabicDictionary } from '../arabic-dictionary';
import type { accountDeletion as english } from '../en/account-deletion';

export const accountDeletion: ArabicDictionary<typeof english> = {
  title: 'حذف الحساب',
  removed: 'ما يُحذف من ليوان',
  kept: 'ما يُحتفظ به',
  receipts: {
    title: 'الإيصالات، وفق ما يقتضيه القانون',
    text: 'دون اسمك أو بطاقتك أو أرقام حساباتك ولوحاتك. وتُستكمل أي دفعة قيد التأكيد.',
  },
  agencyRecords: {
    title: 'سجلات الجهات نفسها',
    text: 'لا يُلغى ما عليك من مستحقات ولا ما أرسلته إليها.',
  },
  confirmTitle: 'حذف حسابك نهائيًا؟',
  confirmMessage:
    'لا يمكن التراجع عن ذلك. ستُحذف بياناتك وسجلاتك ويُسجَّل الخروج من كل الأجهزة. تُحفظ الإيصالات دون بياناتك، ولن تتمكن من فتحها.',
  confirm: 'تأكيد حذف الحساب',
  deleted: 'تم حذف حسابك',
};
