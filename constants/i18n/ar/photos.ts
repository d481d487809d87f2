import type { ArabicDictionary } from '../arabic-dictionary';
import type { photos as english } from '../en/photos';

export const photos: ArabicDictionary<typeof english> = {
  label: 'صورة (اختياري)',
  camera: 'التقاط صورة',
  library: 'اختيار صورة',
  attached: 'الصورة المرفقة',
  remove: 'إزالة الصورة',
  camera_denied: 'يحتاج ليوان إلى إذن باستخدام الكاميرا.',
  camera_failed: 'تعذّر فتح الكاميرا. اختر صورة محفوظة بدلًا من ذلك.',
  unreadable: 'هذا الملف ليس صورة يمكن فتحها، أو حجمه كبير جدًا. اختر غيره.',
};
