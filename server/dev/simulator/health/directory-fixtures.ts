import type { DirectoryOption } from '../../../src/modules/directory/schemas.js';
import type { Doctor, HealthFacility } from '../../../src/modules/health-directory/gateway.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import { createDirectorySite, getCyclicItem } from '../directory-sites.js';
import { createSeededName } from '../place-names.js';
import { getSeededInteger, getSeededItem } from '../random.js';

const SPECIALTIES: DirectoryOption[] = [
  { id: 'family_medicine', name: { ar: 'طب الأسرة', en: 'Family medicine' } },
  { id: 'paediatrics', name: { ar: 'طب الأطفال', en: 'Paediatrics' } },
  { id: 'dentistry', name: { ar: 'طب الأسنان', en: 'Dentistry' } },
  { id: 'cardiology', name: { ar: 'أمراض القلب', en: 'Cardiology' } },
  { id: 'dermatology', name: { ar: 'الأمراض الجلدية', en: 'Dermatology' } },
  { id: 'gynaecology', name: { ar: 'النساء والولادة', en: 'Obstetrics and gynaecology' } },
  { id: 'orthopaedics', name: { ar: 'جراحة العظام', en: 'Orthopaedics' } },
  { id: 'ophthalmology', name: { ar: 'طب العيون', en: 'Eye care' } },
  { id: 'ent', name: { ar: 'الأنف والأذن والحنجرة', en: 'Ear, nose and throat' } },
  { id: 'internal_medicine', name: { ar: 'الأمراض الباطنية', en: 'Internal medicine' } },
  { id: 'psychiatry', name: { ar: 'الطب النفسي', en: 'Psychiatry' } },
];

const FACILITY_PROFILES = [
  {
    facilityType: 'hospital',
    facilityCount: 8,
    minSpecialtyCount: 6,
    nameTemplate: { ar: 'مستشفى {}', en: '{} Hospital' },
    openingHours: { ar: 'على مدار الساعة', en: '24 hours, every day' },
  },
  {
    facilityType: 'medical_centre',
    facilityCount: 12,
    minSpecialtyCount: 3,
    nameTemplate: { ar: 'مركز {} الطبي', en: '{} Medical Centre' },
    openingHours: { ar: 'يوميًا، من 8 ص إلى 10 م', en: 'Daily, 8 AM to 10 PM' },
  },
  {
    facilityType: 'clinic',
    facilityCount: 16,
    minSpecialtyCount: 1,
    nameTemplate: { ar: 'عيادة {}', en: '{} Clinic' },
    openingHours: { ar: 'يوميًا عدا الأحد، من 9 ص إلى 7 م', en: 'Mon to Sat, 9 AM to 7 PM' },
  },
] as const;

// The two lengths are coprime, so the first 17 × 13 doctors have distinct names.
const GIVEN_NAMES: LocalizedText[] = [
  { ar: 'أمل', en: 'Amal' },
  { ar: 'باسل', en: 'Basel' },
  { ar: 'دانة', en: 'Dana' },
  { ar: 'فارس', en: 'Faris' },
  { ar: 'هالة', en: 'Hala' },
  { ar: 'إبراهيم', en: 'Ibrahim' },
  { ar: 'جميلة', en: 'Jamila' },
  { ar: 'كريم', en: 'Karim' },
  { ar: 'ليلى', en: 'Layla' },
  { ar: 'ماجد', en: 'Majid' },
  { ar: 'نادية', en: 'Nadia' },
  { ar: 'عادل', en: 'Adel' },
  { ar: 'رانيا', en: 'Rania' },
  { ar: 'أحمد', en: 'Ahmed' },
  { ar: 'عائشة', en: 'Aisha' },
  { ar: 'يوسف', en: 'Yousef' },
  { ar: 'أسماء', en: 'Asma' },
];

const FAMILY_NAMES: LocalizedText[] = [
  { ar: 'النجار', en: 'Najjar' },
  { ar: 'قريشي', en: 'Qureshi' },
  { ar: 'منصور', en: 'Mansour' },
  { ar: 'درويش', en: 'Darwish' },
  { ar: 'صديقي', en: 'Siddiqui' },
  { ar: 'الخطيب', en: 'Khatib' },
  { ar: 'عثمان', en: 'Osman' },
  { ar: 'بركات', en: 'Barakat' },
  { ar: 'ميرزا', en: 'Mirza' },
  { ar: 'شاهين', en: 'Shaheen' },
  { ar: 'الصباغ', en: 'Sabbagh' },
  { ar: 'حمدان', en: 'Hamdan' },
  { ar: 'زيدان', en: 'Zeidan' },
];

const COMMON_LANGUAGES: LocalizedText[] = [
  { ar: 'العربية', en: 'Arabic' },
  { ar: 'الإنجليزية', en: 'English' },
];

const LANGUAGE_SETS: LocalizedText[][] = [
  COMMON_LANGUAGES,
  [...COMMON_LANGUAGES, { ar: 'الفرنسية', en: 'French' }],
  [...COMMON_LANGUAGES, { ar: 'الأردية', en: 'Urdu' }],
];

export const HEALTH_FACILITIES: HealthFacility[] = FACILITY_PROFILES.flatMap(
  ({ facilityType, facilityCount, minSpecialtyCount, nameTemplate, openingHours }) =>
    Array.from({ length: facilityCount }, (_, index) => ({
      ...createDirectorySite(
        `${facilityType}-${index + 1}`,
        createSeededName(nameTemplate, facilityType, index),
      ),
      facilityType,
      open24h: facilityType === 'hospital',
      openingHours,
      specialties: Array.from({ length: minSpecialtyCount + (index % 3) }, (_, offset) =>
        getCyclicItem(SPECIALTIES, index + offset),
      ),
    })),
);

/** One doctor for each specialty of each facility. */
export const DOCTORS: Doctor[] = HEALTH_FACILITIES.flatMap(
  ({ specialties, open24h, openingHours, ...facility }) =>
    specialties.map((specialty) => ({ facility, specialty })),
).map((position, index) => {
  const id = `doctor-${index + 1}`;
  const givenName = getCyclicItem(GIVEN_NAMES, index);
  const familyName = getCyclicItem(FAMILY_NAMES, index);
  return {
    ...position,
    id,
    name: { ar: `د. ${givenName.ar} ${familyName.ar}`, en: `Dr. ${givenName.en} ${familyName.en}` },
    experienceYears: getSeededInteger(`${id}:experience`, 2, 32),
    spokenLanguages: getSeededItem(`${id}:languages`, LANGUAGE_SETS),
  };
});
