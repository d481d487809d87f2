import type { ArabicDictionary } from '../arabic-dictionary';
import type { metroMap as english } from '../en/metro-map';

export const metroMap: ArabicDictionary<typeof english> = {
  title: 'خريطة المترو',
  map: 'الخريطة',
  stations: 'المحطات',
  imageDescription:
    'خريطة الخطين الأحمر والأخضر، ويلتقيان في محطتي الاتحاد وبرجمان. اختر «المحطات» لعرض القائمة.',
  gestureHint: 'اسحب للتحريك، وكبّر بإصبعين',
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
  lines: {
    red: 'الخط الأحمر',
    expo: 'الخط الأحمر، فرع إكسبو',
    green: 'الخط الأخضر',
  },
  connections: {
    red: 'تبديل إلى الخط الأحمر',
    expo: 'تبديل إلى فرع إكسبو',
    green: 'تبديل إلى الخط الأخضر',
    tram: 'تبديل إلى الترام',
  },
};
