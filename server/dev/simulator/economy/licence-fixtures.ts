import { TEST_LOGINS } from '../../test-logins.js';
import { SAMPLE_PEOPLE } from '../residency/people.js';
import type { RegisteredLicence } from './licences.js';

export const LICENCE_RENEWAL_FEE_FILS = 1_085_000;
export const LICENCE_RENEWAL_WINDOW_DAYS = 90;
export const LICENCE_TERM_MONTHS = 12;

type LicenceFixture = Omit<RegisteredLicence, 'expiry'> & { daysUntilExpiry: number };

export const LICENCE_FIXTURES: LicenceFixture[] = [
  {
    subjectId: TEST_LOGINS.businessOwner.subjectId,
    number: '804512',
    tradeName: { ar: 'مقهى ورقة الزعفران', en: 'Saffron Leaf Cafe' },
    daysUntilExpiry: 18,
  },
  {
    subjectId: TEST_LOGINS.businessOwner.subjectId,
    number: '917730',
    tradeName: { ar: 'النول الأزرق لتجارة الأقمشة', en: 'Blue Loom Textile Trading' },
    daysUntilExpiry: 41,
    restriction: 'lease_expired',
  },
  {
    subjectId: TEST_LOGINS.businessOwner.subjectId,
    number: '1023398',
    tradeName: { ar: 'استوديو الشراع للتصميم', en: 'Sail Design Studio' },
    daysUntilExpiry: 236,
  },
  {
    subjectId: TEST_LOGINS.national.subjectId,
    number: '655204',
    tradeName: { ar: 'تمور الواحة الذهبية', en: 'Golden Oasis Dates' },
    daysUntilExpiry: 64,
  },
  {
    subjectId: SAMPLE_PEOPLE.businessOwner.subjectId,
    number: '748816',
    tradeName: { ar: 'مخبز نسمة الصباح', en: 'Morning Breeze Bakery' },
    daysUntilExpiry: -9,
  },
  {
    subjectId: SAMPLE_PEOPLE.businessOwner.subjectId,
    number: '759027',
    tradeName: { ar: 'درب الكثبان للرحلات', en: 'Dune Trail Tours' },
    daysUntilExpiry: 52,
    restriction: 'suspended',
  },
];
