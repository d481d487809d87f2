import type { ArabicDictionary } from '../arabic-dictionary';
import type { roads as english } from '../en/roads';

export const roads: ArabicDictionary<typeof english> = {
  speedLimits: 'حدود السرعة',
  speedLimit: 'حد السرعة {{speedLimitKph, number}} كم/س',
  search: 'الشارع أو المنطقة',
  currentStreet: 'الأقرب إليك',
  streets: 'الشوارع',
  updateLocation: 'تحديث موقعي',
  locationExplanation: 'شارك موقعك لمعرفة الشارع الذي أنت فيه. لا نحتفظ بموقعك.',
  followSigns: 'بالكيلومتر في الساعة. التزم دائمًا بلافتات الطريق.',
  noStreetNearby: 'لا يتوفر حد السرعة لموقعك. ابحث عن الشارع باسمه.',
  noStreetsTitle: 'لم نجد شوارع مطابقة',
  noStreetsMessage: 'تحقق من الإملاء، أو ابحث باسم المنطقة.',
  accident: 'حادث مروري',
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
