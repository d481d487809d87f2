import type { Visa, VisaApplicationStatus } from '../../../src/modules/visas/schemas.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import { TEST_LOGINS } from '../../test-logins.js';
import { SAMPLE_PEOPLE, type Person } from './people.js';

const { resident, national, businessOwner } = TEST_LOGINS;

/** With `dependantName`, `person` is the sponsor. */
type VisaFixture = [
  person: Person,
  number: string,
  type: Visa['type'],
  daysUntilExpiry: number,
  dependantName?: LocalizedText,
];

export const VISA_FIXTURES: VisaFixture[] = [
  [resident, '201/2025/3104471', 'residency', 412],
  [resident, '201/2025/3098820', 'entry_permit', -290],
  [resident, '201/2025/3104502', 'residency', 412, { ar: 'زياد حداد', en: 'Ziad Haddad' }],
  [resident, '201/2025/2871136', 'residency', 26, { ar: 'لينا حداد', en: 'Lina Haddad' }],
  [resident, '201/2026/4420918', 'residency', 430, { ar: 'سامي حداد', en: 'Sami Haddad' }],
  [resident, '201/2026/5013377', 'entry_permit', 48, { ar: 'هدى صباغ', en: 'Huda Sabbagh' }],
  [national, '201/2025/2650094', 'residency', 150, { ar: 'ماريا سانتوس', en: 'Maria Santos' }],
  [businessOwner, '201/2025/1987205', 'residency', 198],
  [businessOwner, '201/2025/1987260', 'residency', 198, { ar: 'أرجون فارما', en: 'Arjun Varma' }],
  [SAMPLE_PEOPLE.resident, '201/2025/2243518', 'residency', 75],
  [SAMPLE_PEOPLE.businessOwner, '201/2026/3876642', 'residency', 520],
];

interface VisaApplicationFixture extends Pick<Visa, 'number' | 'type'> {
  status: VisaApplicationStatus;
  /** Newest first. */
  earlierStatuses: VisaApplicationStatus[];
}

export const VISA_APPLICATION_FIXTURES: VisaApplicationFixture[] = [
  {
    number: '201/2025/1234567',
    type: 'residency',
    status: 'under_review',
    earlierStatuses: ['submitted'],
  },
  {
    number: '201/2026/2345678',
    type: 'entry_permit',
    status: 'issued',
    earlierStatuses: ['approved', 'under_review', 'submitted'],
  },
  {
    number: '201/2026/3456789',
    type: 'residency',
    status: 'documents_required',
    earlierStatuses: ['under_review', 'submitted'],
  },
  {
    number: '201/2026/4567890',
    type: 'entry_permit',
    status: 'rejected',
    earlierStatuses: ['under_review', 'submitted'],
  },
];
