import { normalizeSearchText } from '../../../src/input/search-text.js';
import type { TradeActivity } from '../../../src/modules/trade-activities/gateway.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import { SECTORS } from './activity-fixtures.js';

interface WordRule {
  words: string[];
  reason: LocalizedText;
}

export const RESERVATION_FEE_FILS = 62_000;
export const HOLD_DAY_COUNT = 60;

export const REGISTERED_NAMES = ['Golden Falcon', 'الصقر الذهبي', 'Desert Rose', 'وردة الصحراء'];

export const NAME_TAKEN_REASON: LocalizedText = {
  ar: 'هذا الاسم مسجّل أو محجوز مسبقًا. جرّب اسمًا آخر.',
  en: 'This name is already taken. Try another.',
};

const GENERAL_RULES: WordRule[] = [
  {
    words: ['allah', 'god', 'rahman', 'razzaq', 'الله', 'الرحمن', 'الرزاق'],
    reason: {
      ar: 'لا يجوز أن يتضمن الاسم التجاري اسمًا من أسماء الله الحسنى.',
      en: 'A trade name cannot contain a name of God.',
    },
  },
  {
    words: ['government', 'ministry', 'police', 'municipality', 'حكومة', 'وزارة', 'شرطة', 'بلدية'],
    reason: {
      ar: 'لا يجوز أن يتضمن الاسم التجاري اسم جهة حكومية.',
      en: 'A trade name cannot contain the name of a government body.',
    },
  },
  {
    words: [
      'dubai',
      'emirates',
      'bank',
      'insurance',
      'university',
      'دبي',
      'الإمارات',
      'بنك',
      'مصرف',
      'تأمين',
      'جامعة',
    ],
    reason: {
      ar: 'لا يجوز استخدام الكلمات المقيّدة: دبي، الإمارات، بنك، مصرف، تأمين، جامعة.',
      en: 'These words are restricted: Dubai, Emirates, bank, insurance and university.',
    },
  },
  {
    words: ['damn', 'stupid', 'idiot', 'لعنة', 'غبي', 'أحمق'],
    reason: {
      ar: 'يتضمن الاسم كلمة تخالف الآداب العامة.',
      en: 'This name contains a word that offends public decency.',
    },
  },
];

function createActivityRule(activity: TradeActivity): WordRule {
  const otherSectors = SECTORS.filter((sector) => sector.name.en !== activity.sector.en);
  return {
    words: otherSectors.flatMap((sector) => sector.exclusiveWords),
    reason: {
      ar: 'يدل الاسم على نشاط يختلف عن النشاط الذي اخترته.',
      en: 'This name describes a different activity from the one you chose.',
    },
  };
}

/** Puts a space around each word, without its Arabic prefix, so that only whole words match. */
function delimitWords(text: string): string {
  const words = normalizeSearchText(text).split(/[^\p{L}\d]+/u);
  return ` ${words.map((word) => word.replace(/^(لل|وال)/, '')).join(' ')} `;
}

export function findWordRejection(name: string, activity: TradeActivity): LocalizedText | null {
  const delimitedName = delimitWords(name);
  const violatedRule = [...GENERAL_RULES, createActivityRule(activity)].find(({ words }) =>
    words.some((word) => delimitedName.includes(delimitWords(word))),
  );
  return violatedRule?.reason ?? null;
}
