import type { HousingApplication } from '../../../src/modules/housing-applications/gateway.js';
import { TEST_LOGINS } from '../../test-logins.js';
import { SAMPLE_PEOPLE } from '../residency/people.js';

interface HousingApplicationFixture extends Omit<HousingApplication, 'submittedDate'> {
  subjectId: string;
  daysSinceSubmission: number;
}

export const HOUSING_APPLICATION_FIXTURES: HousingApplicationFixture[] = [
  {
    subjectId: TEST_LOGINS.national.subjectId,
    id: '48120736',
    type: { ar: 'قرض بناء مسكن', en: 'Home construction loan' },
    status: 'under_review',
    amountFils: 100_000_000,
    note: {
      ar: 'تراجع لجنة الإسكان مخططات البناء، ولا يلزمك أي إجراء حاليًا.',
      en: 'The housing committee is reviewing your building plans. You need to do nothing now.',
    },
    daysSinceSubmission: 34,
  },
  {
    subjectId: TEST_LOGINS.national.subjectId,
    id: '46033519',
    type: { ar: 'منحة أرض سكنية', en: 'Residential land grant' },
    status: 'approved',
    amountFils: null,
    note: null,
    daysSinceSubmission: 410,
  },
  {
    subjectId: SAMPLE_PEOPLE.national.subjectId,
    id: '48294401',
    type: { ar: 'قرض شراء مسكن', en: 'Home purchase loan' },
    status: 'documents_required',
    amountFils: 75_000_000,
    note: {
      ar: 'قدّم شهادة راتب حديثة إلى هيئة الإسكان.',
      en: 'Give the housing authority a recent salary certificate.',
    },
    daysSinceSubmission: 12,
  },
];
