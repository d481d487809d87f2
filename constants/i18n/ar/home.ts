import type { ArabicDictionary } from '../arabic-dictionary';
import type { home as english } from '../en/home';

export const home: ArabicDictionary<typeof english> = {
  greetings: {
    morning: 'صباح الخير',
    afternoon: 'مساء الخير',
    evening: 'مساء الخير',
  },
  namedGreeting: '{{greeting}}، {{name}}',
  totalDue: 'إجمالي المستحق',
  billCount_zero: 'لا فواتير',
  billCount_one: 'فاتورة واحدة',
  billCount_two: 'فاتورتان',
  billCount_few: '{{count}} فواتير',
  billCount_many: '{{count}} فاتورة',
  billCount_other: '{{count}} فاتورة',
  fineCount_zero: 'لا مخالفات',
  fineCount_one: 'مخالفة',
  fineCount_two: 'مخالفتان',
  fineCount_few: '{{count}} مخالفات',
  fineCount_many: '{{count}} مخالفة',
  fineCount_other: '{{count}} مخالفة',
  payAll: 'ادفع الكل',
  nothingDue: 'لا توجد مستحقات حاليًا',
  leftOut: 'لم تُدرج مستحقات الجهات التالية لأن خدمتها غير متاحة مؤقتًا: {{agencies}}',
  signInInvitation: 'سجّل الدخول لترى مستحقاتك وتدفعها دفعة واحدة.',
  linkInvitation: 'اربط حسابًا لترى فواتيرك هنا.',
  services: 'الخدمات',
};
