import type { ArabicDictionary } from '../arabic-dictionary';
import type { roads as english } from '../en/roads';

export const roads: ArabicDictionary<typeof english> = {
  speedLimits: 'حدود السرعة',
  speedLimit: 'السرعة القصوى {{speedLimitKph, number}} كم/س',
  search: 'الشارع أو المنطقة',
  currentStreet: 'الأقرب إليك',
  streets: 'الشوارع',
  updateLocation: 'تحديث موقعي',
  locationExplanation: 'يستخدم ليوان موقعك لمعرفة الشارع الذي أنت فيه، ولا يحتفظ به.',
  followSigns: 'بالكيلومتر في الساعة. التزم دائمًا بلوحات الطريق.',
  noStreetNearby: 'لا يتوفر حد السرعة لموقعك. ابحث عن الشارع باسمه.',
  noStreetsTitle: 'لم نجد شوارع مطابقة',
  noStreetsMessage: 'تحقق من الاسم أو ابحث باسم المنطقة.',
  accidents: 'تنبيهات الحوادث',
  subscribe: 'نبّهني إلى الحوادث الجديدة',
  subscribeHint: 'عند إعلان الشرطة عنها',
  noAccidents: 'لا توجد حوادث تؤثر في حركة السير',
  severities: {
    minor: 'بسيط',
    moderate: 'متوسط',
    major: 'بليغ',
  },
};
