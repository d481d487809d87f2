import type { ArabicDictionary } from '../arabic-dictionary';
import type { profile as english } from '../en/profile';

export const profile: ArabicDictionary<typeof english> = {
  guestTitle: 'أنت تتصفح كزائر',
  guestMessage: 'يتيح لك الحساب دفع الفواتير والمخالفات ومتابعة سجلاتك.',
  unnamedTitle: 'حسابك',
  memberSince: 'مع ليوان منذ {{month}}',
  notAdded: 'لم يُضف بعد',
  nationalId: 'الهوية الإماراتية',
  verified: 'موثّقة',
  sections: {
    personalDetails: 'البيانات الشخصية',
    services: 'خدماتي',
    settings: 'الإعدادات',
    security: 'الأمان والخصوصية',
    about: 'عن ليوان',
  },
  theme: 'المظهر',
  themes: {
    system: 'النظام',
    light: 'فاتح',
    dark: 'داكن',
  },
  textSize: 'حجم النص',
  textSizes: {
    standard: 'عادي',
    large: 'كبير',
    largest: 'الأكبر',
  },
  version: 'الإصدار',
  signOutTitle: 'تسجيل الخروج من ليوان؟',
  signOutMessage:
    'ستُحذف من هذا الهاتف مسوداتك وتذكيراتك الشخصية وسجلاتك المحفوظة، ويبقى حسابك كما هو.',
  confirmSignOut: 'تأكيد تسجيل الخروج',
};
