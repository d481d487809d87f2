import type { ArabicDictionary } from '../arabic-dictionary';
import type { account as english } from '../en/account';

export const account: ArabicDictionary<typeof english> = {
  name: {
    title: 'اسمك',
    label: 'الاسم الكامل',
    introduction: 'نخاطبك في ليوان بهذا الاسم، وتغييره لا يغيّر سجلاتك لدى أي جهة.',
    saved: 'تم حفظ الاسم',
  },
  email: {
    label: 'البريد الإلكتروني',
    newValue: 'البريد الإلكتروني الجديد',
    saved: 'تم حفظ البريد الإلكتروني',
  },
  mobile: {
    label: 'رقم الهاتف المتحرك',
    newValue: 'رقم الهاتف المتحرك الجديد',
    saved: 'تم حفظ رقم الهاتف المتحرك',
  },
  contact: {
    addIntroduction:
      'أضف وسيلة ثانية لتسجيل الدخول. سنرسل إليها رمزًا من 6 أرقام للتحقق من أنها لك.',
    changeIntroduction:
      'سنرسل رمزًا من 6 أرقام إلى وسيلة التواصل الجديدة. يبقى {{currentValue, ltr}} في حسابك حتى تؤكد الرمز.',
    savedMessage: 'يمكنك الآن تسجيل الدخول باستخدام {{value, ltr}}.',
    otherDevices:
      'ما زال حسابك مفتوحًا على أجهزة أخرى. سجّل الخروج منها إن فقدت هاتفًا أو استخدم غيرك حسابك.',
  },
  devices: {
    title: 'الأجهزة المسجّلة',
    introduction: 'سجّل الخروج من أي جهاز لا تعرفه أو لم تعد تستخدمه.',
    unknownDevice: 'جهاز غير معروف',
    current: 'هذا الجهاز',
    activity: 'منذ {{signedInAt}}\nآخر استخدام {{lastUsedDate, date}}',
    signOutDevice: 'تسجيل الخروج من {{name}}',
    signOutDeviceTitle: 'تسجيل الخروج من ذلك الجهاز؟',
    signOutOthers: 'تسجيل الخروج من الأجهزة الأخرى',
    signOutOthersTitle: 'تسجيل الخروج من كل الأجهزة الأخرى؟',
    signOutMessage: 'سيلزم رمز جديد لتسجيل الدخول هناك مجددًا، ويبقى حسابك مفتوحًا على هذا الهاتف.',
    signedOut: 'تم تسجيل الخروج',
  },
};
