import type { ArabicDictionary } from '../arabic-dictionary';
import type { weather as english } from '../en/weather';

export const weather: ArabicDictionary<typeof english> = {
  title: 'الطقس',
  conditions: {
    sunny: 'مشمس',
    clear: 'صافٍ',
    partly_cloudy: 'غائم جزئيًا',
    cloudy: 'غائم',
    fog: 'ضباب',
    dust: 'مغبرّ',
    rain: 'ممطر',
  },
  range: 'العظمى {{high}} · الصغرى {{low}}',
  byHour: 'حسب الساعة',
  details: 'الرطوبة {{humidityPercent, number}}% · الرياح {{windSpeedKph, number}} كم/س',
};
