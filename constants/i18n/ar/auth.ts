import type { ArabicDictionary } from '../arabic-dictionary';
import type { auth as english } from '../en/auth';

export const auth: ArabicDictionary<typeof english> = {
  tagline: 'مدخل واحد إلى مدينتك',
  language: 'اللغة',
  benefits: {
    pay: 'ادفع الفواتير والمخالفات معًا',
    track: 'تابع التأشيرات والرخص',
    find: 'اعثر على الأماكن القريبة منك',
  },
  signIn: 'تسجيل الدخول',
  signOut: 'تسجيل الخروج',
  continueAsGuest: 'المتابعة كزائر',
  introduction: 'سنرسل إليك رمزًا من 6 أرقام. إن لم يكن لديك حساب في ليوان فسننشئه لك.',
  identifier: 'البريد الإلكتروني أو رقم الهاتف المتحرك',
  sendCode: 'إرسال الرمز',
  codeSent: 'أرسلنا رمزًا إلى {{recipient, ltr}}، وهو صالح لمدة 10 دقائق.',
  code: 'رمز التحقق',
  codeIncomplete: 'أدخل الأرقام الستة الواردة في الرسالة',
  confirmCode: 'تأكيد الرمز',
  resendCode: 'إرسال رمز جديد',
  resendCountdown: 'إرسال رمز جديد بعد {{countdown, ltr}}',
  codeResent: 'أرسلنا رمزًا جديدًا',
  changeIdentifier: 'استخدام بريد إلكتروني أو رقم آخر',
};
