import type { Institution } from '../../../src/modules/education/gateway.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import { createDirectorySite, getCyclicItem } from '../directory-sites.js';
import { createSeededName } from '../place-names.js';
import { getSeededInteger } from '../random.js';

type Level = Institution['levels'][number]['level'];

type CurriculumProfile = [
  curriculum: Institution['curriculum'],
  institutionCount: number,
  typicalFeeDirhams: number,
  nameTemplate: LocalizedText,
];

const SCHOOL_PROFILES: CurriculumProfile[] = [
  ['uk', 16, 44_000, { ar: 'مدرسة {} البريطانية', en: '{} British School' }],
  ['us', 10, 38_000, { ar: 'أكاديمية {} الأمريكية', en: '{} American Academy' }],
  ['indian', 10, 11_000, { ar: 'مدرسة {} الهندية', en: '{} Indian School' }],
  ['ib', 7, 62_000, { ar: 'أكاديمية {} العالمية', en: '{} World Academy' }],
  ['ministry', 8, 13_000, { ar: 'مدرسة {} الأهلية', en: '{} National School' }],
  ['french', 4, 34_000, { ar: 'مدرسة {} الفرنسية', en: '{} French School' }],
  ['other', 3, 26_000, { ar: 'مدرسة {} الكندية', en: '{} Canadian School' }],
];

const UNIVERSITY_PROFILES: CurriculumProfile[] = [
  ['uk', 6, 58_000, { ar: 'جامعة {} البريطانية', en: '{} British University' }],
  ['us', 5, 72_000, { ar: 'جامعة {} الأمريكية', en: '{} American University' }],
  ['indian', 4, 24_000, { ar: 'معهد {} للتقنية', en: '{} Institute of Technology' }],
  ['ministry', 6, 17_000, { ar: 'جامعة {}', en: '{} University' }],
  ['french', 2, 64_000, { ar: 'كلية {} لإدارة الأعمال', en: '{} Business College' }],
  ['other', 3, 46_000, { ar: 'كلية {} للتصميم', en: '{} College of Design' }],
];

const SCHOOL_LEVEL_SETS: Level[][] = [
  ['kindergarten', 'primary', 'secondary'],
  ['kindergarten', 'primary'],
  ['kindergarten', 'primary', 'secondary'],
  ['primary', 'secondary'],
];

const UNIVERSITY_LEVEL_SETS: Level[][] = [
  ['bachelor', 'master', 'doctorate'],
  ['diploma', 'bachelor'],
  ['bachelor', 'master'],
];

const RATING_SEQUENCE: Institution['rating'][] = [
  'outstanding',
  'good',
  'very_good',
  'acceptable',
  'good',
  'very_good',
  'not_rated',
  'good',
  'outstanding',
  'weak',
  'very_good',
];

const FEE_INCREASE_PER_LEVEL = 0.3;
const FEE_STEP_DIRHAMS = 500;

function createLevels(id: string, levels: Level[], feeDirhams: number): Institution['levels'] {
  const firstFeeDirhams = getSeededInteger(`${id}:fee`, 0.75 * feeDirhams, 1.25 * feeDirhams);
  return levels.map((level, index) => {
    const dirhams = firstFeeDirhams * (1 + index * FEE_INCREASE_PER_LEVEL);
    return {
      level,
      annualFeeFils: Math.round(dirhams / FEE_STEP_DIRHAMS) * FEE_STEP_DIRHAMS * 100,
    };
  });
}

function createInstitutions(
  institutionType: Institution['institutionType'],
  profiles: CurriculumProfile[],
  levelSets: Level[][],
): Institution[] {
  return profiles
    .flatMap(([curriculum, institutionCount, feeDirhams, nameTemplate]) =>
      Array.from({ length: institutionCount }, () => ({ curriculum, feeDirhams, nameTemplate })),
    )
    .map(({ curriculum, feeDirhams, nameTemplate }, index) => {
      const id = `${institutionType}-${index + 1}`;
      return {
        ...createDirectorySite(id, createSeededName(nameTemplate, institutionType, index)),
        institutionType,
        curriculum,
        rating: getCyclicItem(RATING_SEQUENCE, index),
        levels: createLevels(id, getCyclicItem(levelSets, index), feeDirhams),
        studentCount: getSeededInteger(`${id}:students`, 350, 3200),
      };
    });
}

export const INSTITUTIONS = [
  ...createInstitutions('school', SCHOOL_PROFILES, SCHOOL_LEVEL_SETS),
  ...createInstitutions('university', UNIVERSITY_PROFILES, UNIVERSITY_LEVEL_SETS),
];
