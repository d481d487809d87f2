import type { ArabicDictionary } from '../arabic-dictionary';
import type { linkedAccounts as english } from '../en/linked-accounts';

export const linkedAccounts: ArabicDictionary<typeof english> = {
  title: 'الحسابات المرتبطة',
  link: 'ربط حساب',
  linkAnother: 'ربط حساب آخر',
  submit: 'التحقق والربط',
  linked: 'تم ربط الحساب',
  emptyTitle: 'لا توجد حسابات مرتبطة بعد',
  emptyMessage: 'اربط حسابًا مرة واحدة لتجد فواتيره هنا دائمًا.',
  provider: 'مزوّد الخدمة',
  accountNumber: 'رقم الحساب',
  accountNumberRequired: 'أدخل رقم الحساب',
  nickname: 'اسم مختصر (اختياري)',
  nicknameHint: 'مثل المنزل أو المكتب',
  numberHints: {
    electricity_water: 'الأرقام العشرة في أعلى فاتورتك',
    telecom_a: 'رقم الهاتف المذكور في فاتورتك',
    telecom_b: 'رقم الهاتف المذكور في فاتورتك',
    municipality: 'الرقم المذكور في أعلى فاتورتك',
    federal_utility: 'الأرقام الاثنا عشر في أعلى فاتورتك',
    toll: 'الأرقام الثمانية لحساب التعرفة المرورية',
    fare_card: 'الأرقام العشرة على ظهر بطاقتك',
    customs: 'الرقم المذكور في كشف حسابك الجمركي',
  },
  deleteAccount: 'حذف {{name}}',
  deleteTitle: 'حذف هذا الحساب المرتبط؟',
  deleteMessage:
    'لن يظهر حساب {{name}} ({{accountNumber, ltr}}) وفواتيره في ليوان. ستبقى إيصالاتك محفوظة، وتبقى المبالغ غير المدفوعة مستحقة.',
  confirmDelete: 'حذف الحساب المرتبط',
  deleted: 'تم حذف الحساب المرتبط',
};
