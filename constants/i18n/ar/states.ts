import type { ArabicDictionary } from '../arabic-dictionary';
import type { states as english } from '../en/states';

export const states: ArabicDictionary<typeof english> = {
  offline: 'لا يوجد اتصال بالإنترنت',
  offlineMessage: 'سيُحمَّل المحتوى عند عودة الاتصال.',
  offlineWrite: 'اتصل بالإنترنت للمتابعة.',
  unavailable: 'الخدمة غير متاحة مؤقتًا',
  unavailableMessage: 'سنواصل المحاولة، وبقية الخدمات تعمل كالمعتاد.',
  failed: 'تعذّر التحميل',
  notRefreshed: 'تعذّر التحديث',
  lastUpdated: '{{reason}}. آخر تحديث {{time}}',
  notFoundTitle: 'الصفحة غير موجودة',
  notFoundMessage: 'قد يكون الرابط قديمًا. تجد كل الخدمات في «الرئيسية».',
  goHome: 'الانتقال إلى الرئيسية',
  crashTitle: 'حدث خطأ ما',
  crashMessage: 'لم تتأثر سجلاتك ومدفوعاتك.',
};
