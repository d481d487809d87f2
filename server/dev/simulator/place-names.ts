import type { LocalizedText } from '../../src/schemas/common.js';
import { getSeededInteger } from './random.js';

const PROPER_NAMES: LocalizedText[] = [
  { ar: 'الياسمين', en: 'Jasmine' },
  { ar: 'اللؤلؤة', en: 'Pearl' },
  { ar: 'النخيل', en: 'Palm Grove' },
  { ar: 'الكثبان', en: 'Dunes' },
  { ar: 'القناة', en: 'Canal' },
  { ar: 'الغاف', en: 'Al Ghaf' },
  { ar: 'السدرة', en: 'Al Sidra' },
  { ar: 'المرجان', en: 'Coral' },
  { ar: 'الواحة', en: 'Oasis' },
  { ar: 'النسيم', en: 'Al Naseem' },
  { ar: 'الشروق', en: 'Al Shorouq' },
  { ar: 'الريحان', en: 'Al Raihan' },
  { ar: 'المنارة', en: 'Al Manara' },
  { ar: 'الصقر', en: 'Falcon' },
  { ar: 'الندى', en: 'Al Nada' },
  { ar: 'البستان', en: 'Al Bustan' },
  { ar: 'الزعفران', en: 'Saffron' },
  { ar: 'الشراع', en: 'Al Shiraa' },
  { ar: 'الفيروز', en: 'Al Fairouz' },
  { ar: 'الربيع', en: 'Al Rabee' },
  { ar: 'الدانة', en: 'Al Dana' },
  { ar: 'الأفق', en: 'Horizon' },
  { ar: 'العنبر', en: 'Amber' },
];

/** Replaces `{}` in `template` with an invented name. Under one `seed`, each `index` gives another. */
export function createSeededName(
  template: LocalizedText,
  seed: string,
  index: number,
  properNames = PROPER_NAMES,
): LocalizedText {
  const nameIndex = (getSeededInteger(seed, 0, properNames.length) + index) % properNames.length;
  const { ar, en } = properNames[nameIndex] as LocalizedText;
  return { ar: template.ar.replace('{}', ar), en: template.en.replace('{}', en) };
}
