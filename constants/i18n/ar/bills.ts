import type { ArabicDictionary } from '../arabic-dictionary';
import type { bills as english } from '../en/bills';

export const bills: ArabicDictionary<typeof english> = {
  title: 'الفواتير',
  checkAgain: 'التحقق مجددًا',
  noBillsTitle: 'لا توجد مستحقات',
  noBillsMessage: 'ستظهر هنا الفواتير الجديدة لحساباتك المرتبطة.',
  dueOn: '\u2068{{account}}\u2069 · تستحق في {{dueDate, dayAndMonth}}',
  status: {
    unpaid: 'غير مدفوعة',
    partially_paid: 'مدفوعة جزئيًا',
    paid: 'مدفوعة',
    overdue: 'متأخرة',
  },
  amountToPay: 'المبلغ المراد دفعه',
  partialHint: 'الحد الأدنى {{minimumFils, amount}}، وسيتبقى {{remainingFils, amount}}.',
  selectBills: 'اختر الفواتير المراد دفعها',
  pay_zero: 'ادفع {{count}} فاتورة · {{totalFils, amount}}',
  pay_one: 'ادفع فاتورة واحدة · {{totalFils, amount}}',
  pay_two: 'ادفع فاتورتين · {{totalFils, amount}}',
  pay_few: 'ادفع {{count}} فواتير · {{totalFils, amount}}',
  pay_many: 'ادفع {{count}} فاتورة · {{totalFils, amount}}',
  pay_other: 'ادفع {{count}} فاتورة · {{totalFils, amount}}',
};
