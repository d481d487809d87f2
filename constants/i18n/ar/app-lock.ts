import type { ArabicDictionary } from '../arabic-dictionary';
import type { appLock as english } from '../en/app-lock';

export const appLock: ArabicDictionary<typeof english> = {
  title: 'قفل التطبيق',
  description: 'بالوجه أو البصمة أو رمز قفل الهاتف',
  prompt: 'أكّد هويتك',
  notEnrolled: 'يتطلب قفل التطبيق قفلًا للشاشة. فعّله أولًا من إعدادات هاتفك.',
  turnedOff: 'أُوقف قفل التطبيق لأن قفل الشاشة لم يعد مفعّلًا في هذا الهاتف.',
  lockedTitle: 'ليوان مقفل',
  lockedMessage: 'استخدم الوجه أو البصمة أو رمز قفل الهاتف للمتابعة.',
  unlock: 'فتح القفل',
  signOutInstead: 'تعذّر فتح القفل؟ سجّل الخروج',
};
