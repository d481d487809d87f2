import type { ScheduledDose } from '../../../src/modules/vaccinations/gateway.js';

const VACCINES = {
  bcg: {
    name: { ar: 'لقاح السل', en: 'BCG' },
    protectsAgainst: { ar: 'السل', en: 'Tuberculosis' },
  },
  hepatitisB: {
    name: { ar: 'التهاب الكبد ب', en: 'Hepatitis B' },
    protectsAgainst: {
      ar: 'التهاب الكبد ب، وهو عدوى فيروسية تصيب الكبد',
      en: 'Hepatitis B, a viral infection of the liver',
    },
  },
  hexavalent: {
    name: { ar: 'السداسي', en: 'Hexavalent' },
    protectsAgainst: {
      ar: 'الدفتيريا والكزاز والسعال الديكي وشلل الأطفال والمستدمية النزلية والتهاب الكبد ب',
      en: 'Diphtheria, tetanus, whooping cough, polio, Hib and hepatitis B',
    },
  },
  pentavalent: {
    name: { ar: 'الخماسي', en: 'Pentavalent' },
    protectsAgainst: {
      ar: 'الدفتيريا والكزاز والسعال الديكي والمستدمية النزلية والتهاب الكبد ب',
      en: 'Diphtheria, tetanus, whooping cough, Hib and hepatitis B',
    },
  },
  pneumococcal: {
    name: { ar: 'المكورات الرئوية', en: 'Pneumococcal' },
    protectsAgainst: {
      ar: 'ما تسببه المكورات الرئوية من التهاب الرئة والسحايا والأذن',
      en: 'Pneumococcal pneumonia, meningitis and ear infections',
    },
  },
  rotavirus: {
    name: { ar: 'فيروس الروتا', en: 'Rotavirus' },
    protectsAgainst: {
      ar: 'ما يسببه فيروس الروتا من إسهال وقيء شديدين',
      en: 'Severe diarrhoea and vomiting from rotavirus',
    },
  },
  oralPolio: {
    name: { ar: 'شلل الأطفال الفموي', en: 'Oral polio' },
    protectsAgainst: { ar: 'شلل الأطفال', en: 'Polio' },
  },
  mmr: {
    name: { ar: 'الثلاثي الفيروسي', en: 'MMR' },
    protectsAgainst: { ar: 'الحصبة والنكاف والحصبة الألمانية', en: 'Measles, mumps and rubella' },
  },
  varicella: {
    name: { ar: 'الجديري المائي', en: 'Varicella' },
    protectsAgainst: { ar: 'الجديري المائي', en: 'Chickenpox' },
  },
  dtapHib: {
    name: { ar: 'الرباعي البكتيري', en: 'DTaP-Hib' },
    protectsAgainst: {
      ar: 'الدفتيريا والكزاز والسعال الديكي والمستدمية النزلية',
      en: 'Diphtheria, tetanus, whooping cough and Hib',
    },
  },
  dtapIpv: {
    name: { ar: 'الثلاثي البكتيري وشلل الأطفال', en: 'DTaP-IPV' },
    protectsAgainst: {
      ar: 'الدفتيريا والكزاز والسعال الديكي وشلل الأطفال',
      en: 'Diphtheria, tetanus, whooping cough and polio',
    },
  },
};

const NAME_SUFFIXES = {
  single: { ar: '', en: '' },
  first: { ar: '، الجرعة 1', en: ', dose 1' },
  second: { ar: '، الجرعة 2', en: ', dose 2' },
  third: { ar: '، الجرعة 3', en: ', dose 3' },
  fourth: { ar: '، الجرعة 4', en: ', dose 4' },
  booster: { ar: '، الجرعة المنشّطة', en: ', booster' },
};

type DoseRow = [
  ageMonths: number,
  vaccine: keyof typeof VACCINES,
  suffix: keyof typeof NAME_SUFFIXES,
];

const DOSE_ROWS: DoseRow[] = [
  [0, 'bcg', 'single'],
  [0, 'hepatitisB', 'single'],
  [2, 'hexavalent', 'first'],
  [2, 'pneumococcal', 'first'],
  [2, 'rotavirus', 'first'],
  [4, 'hexavalent', 'second'],
  [4, 'pneumococcal', 'second'],
  [4, 'oralPolio', 'first'],
  [4, 'rotavirus', 'second'],
  [6, 'pentavalent', 'single'],
  [6, 'oralPolio', 'second'],
  [6, 'pneumococcal', 'third'],
  [12, 'mmr', 'first'],
  [12, 'varicella', 'first'],
  [18, 'dtapHib', 'booster'],
  [18, 'oralPolio', 'third'],
  [18, 'pneumococcal', 'booster'],
  [18, 'mmr', 'second'],
  [60, 'dtapIpv', 'single'],
  [60, 'oralPolio', 'fourth'],
  [60, 'varicella', 'second'],
];

/** Simulator data, not medical advice. */
export const VACCINATION_SCHEDULE: ScheduledDose[] = DOSE_ROWS.map(
  ([ageMonths, vaccineKey, suffixKey]) => {
    const { name, protectsAgainst } = VACCINES[vaccineKey];
    const suffix = NAME_SUFFIXES[suffixKey];
    const vaccine = { ar: name.ar + suffix.ar, en: name.en + suffix.en };
    return { vaccine, protectsAgainst, ageMonths };
  },
);
