import type { ArabicDictionary } from '../arabic-dictionary';
import type { personalData as english } from '../en/personal-data';

export const personalData: ArabicDictionary<typeof english> = {
  account: {
    title: 'حسابك',
    text: 'الاسم والبريد الإلكتروني والهاتف المتحرك وتوثيق الهوية والأجهزة',
  },
  services: {
    title: 'الحسابات والمركبات',
    text: 'الحسابات المرتبطة والفواتير والمركبات والمخالفات والمواقف',
  },
  records: {
    title: 'الأسرة والسجلات الرسمية',
    text: 'الأطفال والتطعيمات والتأشيرات والعقود والرخص والأسماء التجارية',
  },
  messages: {
    title: 'الطلبات والإشعارات',
    text: 'التذاكر والبلاغات والصور والإشعارات والتنبيهات',
  },
};
