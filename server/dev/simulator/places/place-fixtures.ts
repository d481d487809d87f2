import type { Place, PlaceType } from '../../../src/modules/places/schemas.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import { AREAS, getSeededPointNear } from '../areas.js';
import { createSeededName } from '../place-names.js';
import { getSeededFraction, getSeededInteger } from '../random.js';

interface PlaceProfile {
  /** An area has one place per template. */
  nameTemplates: LocalizedText[];
  properNames?: LocalizedText[];
  /** Only every third area has such a place, which is named after that area. */
  isDistrictFacility?: boolean;
  open24hFraction: number;
  hasPhone: boolean;
}

const MOSQUE_NAMES: LocalizedText[] = [
  { ar: 'النور', en: 'Al Noor' },
  { ar: 'الرحمة', en: 'Al Rahma' },
  { ar: 'التقوى', en: 'Al Taqwa' },
  { ar: 'الهدى', en: 'Al Huda' },
  { ar: 'السلام', en: 'Al Salam' },
  { ar: 'الإحسان', en: 'Al Ihsan' },
  { ar: 'الفرقان', en: 'Al Furqan' },
  { ar: 'الغفران', en: 'Al Ghufran' },
  { ar: 'الإيمان', en: 'Al Iman' },
  { ar: 'الفتح', en: 'Al Fath' },
  { ar: 'السكينة', en: 'Al Sakina' },
];

const PROFILES: Record<PlaceType, PlaceProfile> = {
  fuel_station: {
    nameTemplates: [{ ar: 'محطة {} للوقود', en: '{} Fuel Station' }],
    open24hFraction: 0.85,
    hasPhone: true,
  },
  testing_centre: {
    nameTemplates: [{ ar: 'مركز فحص المركبات في {}', en: '{} Vehicle Testing Centre' }],
    isDistrictFacility: true,
    open24hFraction: 0.2,
    hasPhone: true,
  },
  atm: {
    nameTemplates: [
      { ar: 'صراف بنك {}', en: '{} Bank ATM' },
      { ar: 'صراف مصرف {} الإسلامي', en: '{} Islamic Bank ATM' },
      { ar: 'صراف سوق {}', en: '{} Market ATM' },
    ],
    open24hFraction: 0.8,
    hasPhone: false,
  },
  mosque: {
    nameTemplates: [
      { ar: 'مسجد {}', en: '{} Mosque' },
      { ar: 'جامع {} الكبير', en: '{} Grand Mosque' },
    ],
    properNames: MOSQUE_NAMES,
    open24hFraction: 0.15,
    hasPhone: false,
  },
  pharmacy: {
    nameTemplates: [
      { ar: 'صيدلية {}', en: '{} Pharmacy' },
      { ar: 'صيدلية {} الجديدة', en: 'New {} Pharmacy' },
      { ar: 'صيدلية {} للرعاية', en: '{} Care Pharmacy' },
    ],
    open24hFraction: 0.35,
    hasPhone: true,
  },
  police_station: {
    nameTemplates: [{ ar: 'مركز شرطة {}', en: '{} Police Station' }],
    isDistrictFacility: true,
    open24hFraction: 1,
    hasPhone: true,
  },
  health_facility: {
    nameTemplates: [
      { ar: 'عيادة {}', en: '{} Clinic' },
      { ar: 'مستشفى {}', en: '{} Hospital' },
    ],
    open24hFraction: 0.4,
    hasPhone: true,
  },
};

export function createPlaceFixtures(type: PlaceType): Place[] {
  const { nameTemplates, properNames, isDistrictFacility, open24hFraction, hasPhone } =
    PROFILES[type];
  const areas = isDistrictFacility ? AREAS.filter((_area, index) => index % 3 === 2) : AREAS;

  return areas.flatMap((area) =>
    nameTemplates.map((template, index) => {
      const id = `${type}-${area.id}-${index + 1}`;
      const names = isDistrictFacility ? [area.name] : properNames;
      return {
        id,
        type,
        name: createSeededName(template, `${type}:${area.id}`, index, names),
        area: area.name,
        ...getSeededPointNear(`${id}:position`, area),
        open24h: getSeededFraction(`${id}:hours`) < open24hFraction,
        phone: hasPhone ? `+971 4 555 ${getSeededInteger(`${id}:phone`, 1000, 9999)}` : null,
      };
    }),
  );
}
