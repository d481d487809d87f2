import type { ArabicDictionary } from '../arabic-dictionary';
import type { appUpdate as english } from '../en/app-update';

export const appUpdate: ArabicDictionary<typeof english> = {
  title: 'حدّث ليوان للمتابعة',
  message: 'لم يعد هذا الإصدار مدعومًا. لن يتأثر حسابك ولا سجلاتك.',
  openStore: 'التحديث الآن',
  storeUnavailable: 'افتح متجر التطبيقات في هاتفك وابحث عن ليوان.',
};
