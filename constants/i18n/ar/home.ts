import type { ArabicDictionary } from '../arabic-dictionary';
import type { home as english } from '../en/home';

export const home: ArabicDictionary<typeof english> = {
  greetings: {
    morning: 'صباح الخير',
    afternoon: 'مساء الخير',
    evening: 'مساء الخير',
  },
  namedGreeting: '{{greeting}}، {{name}}',
  totalDue_zero: 'إجمالي المستحق · لا فواتير',
  totalDue_one: 'إجمالي المستحق · فاتورة واحدة',
  totalDue_two: 'إجمالي المستحق · فاتورتان',
  totalDue_few: 'إجمالي المستحق · {{count}} فواتير',
  totalDue_many: 'إجمالي المستحق · {{count}} فاتورةً',
  totalDue_other: 'إجمالي المستحق · {{count}} فاتورة',
  payAll: 'ادفع الكل',
  nothingDue: 'لا توجد مستحقات حاليًا',
  leftOut: 'لم تُدرج مستحقات الجهات التالية لأن خدمتها غير متاحة مؤقتًا: {{agencies}}',
  signInInvitation: 'سجّل الدخول لترى مستحقاتك وتدفعها دفعة واحدة.',
  linkInvitation: 'اربط حسابًا لترى فواتيرك هنا.',
  services: 'الخدمات',
};
