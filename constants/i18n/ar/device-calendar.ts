import type { ArabicDictionary } from '../arabic-dictionary';
import type { deviceCalendar as english } from '../en/device-calendar';

export const deviceCalendar: ArabicDictionary<typeof english> = {
  add: 'إضافة إلى التقويم',
  added: 'تمت الإضافة إلى تقويمك',
  already_added: 'هذا الموعد موجود في تقويمك',
  permission_denied: 'يحتاج ليوان إلى إذن باستخدام تقويمك.',
  failed: 'تعذّرت الإضافة. تأكد من إعداد تقويم على هاتفك.',
};
