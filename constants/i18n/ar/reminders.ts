import type { ArabicDictionary } from '../arabic-dictionary';
import type { reminders as english } from '../en/reminders';

export const reminders: ArabicDictionary<typeof english> = {
  channelName: 'التذكيرات',
  permissionDenied: 'تحتاج التذكيرات إلى إذن بإرسال الإشعارات.',
};
