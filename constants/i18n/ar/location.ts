import type { ArabicDictionary } from '../arabic-dictionary';
import type { location as english } from '../en/location';

export const location: ArabicDictionary<typeof english> = {
  useMyLocation: 'استخدام موقعي',
  locating: 'جارٍ تحديد موقعك…',
  denied: 'إذن الموقع غير مفعّل لتطبيق ليوان.',
  unavailable: 'تعذّر تحديد موقعك. تأكد من تشغيل خدمة الموقع في هاتفك.',
  meters: '{{distance}} م',
  kilometers: '{{distance}} كم',
};
