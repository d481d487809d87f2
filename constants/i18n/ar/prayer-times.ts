import type { ArabicDictionary } from '../arabic-dictionary';
import type { prayerTimes as english } from '../en/prayer-times';

export const prayerTimes: ArabicDictionary<typeof english> = {
  title: 'مواقيت الصلاة',
  names: {
    fajr: 'الفجر',
    sunrise: 'الشروق',
    dhuhr: 'الظهر',
    asr: 'العصر',
    maghrib: 'المغرب',
    isha: 'العشاء',
  },
  nameAndTime: '{{name}} {{startsAt, time}}',
  nextPrayer: 'الصلاة القادمة',
  countdown: 'بعد {{countdown, ltr}}',
  previousDay: 'اليوم السابق',
  nextDay: 'اليوم التالي',
  reminderSwitch: 'ذكّرني بصلاة {{name}}',
  reminderHint: 'فعّل التذكير لأي صلاة ليصلك تنبيه عند دخول وقتها.',
  reminderTitle: 'حان وقت صلاة {{name}}',
};
