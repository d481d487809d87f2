import { randomUUID } from 'node:crypto';
import {
  createSubmission,
  type SubmissionInput,
} from '../../src/modules/submissions/create-submission.js';
import type { SubmissionKind, SubmissionStatus } from '../../src/modules/submissions/schemas.js';
import { addDaysToDate, getCityInstant } from '../../src/utils/city-date.js';
import { getTestUserId, type Seed } from '../seed-test-logins.js';
import { saveStatusChange } from '../simulator/submissions/submissions.js';
import { TEST_LOGINS, type TestLogin } from '../test-logins.js';

interface SubmissionFixture extends Omit<SubmissionInput, 'id'> {
  login: TestLogin;
  kind: SubmissionKind;
  status: SubmissionStatus;
  ageDays: number;
}

const { resident, national, businessOwner } = TEST_LOGINS;
const RESIDENT_TICKET = { login: resident, kind: 'ticket' } as const;
const RESIDENT_REPORT = { login: resident, kind: 'violation', agency: 'police' } as const;
const NATIONAL_REQUEST = {
  login: national,
  kind: 'maintenance',
  agency: 'housing',
  subjectId: national.subjectId,
} as const;

const FIXTURES: SubmissionFixture[] = [
  {
    ...RESIDENT_TICKET,
    agency: 'municipality',
    category: 'complaint',
    status: 'in_review',
    ageDays: 3,
    text: 'The recycling bins on our street have not been emptied for two weeks.',
  },
  {
    ...RESIDENT_TICKET,
    agency: 'electricity_water',
    category: 'complaint',
    status: 'resolved',
    ageDays: 19,
    text: 'My last water reading is far higher than the number on the meter.',
  },
  {
    ...RESIDENT_TICKET,
    agency: 'transport',
    category: 'feedback',
    status: 'closed',
    ageDays: 41,
    text: 'شكرًا لموظفي محطة المترو على إعادة حقيبتي في اليوم نفسه.',
  },
  {
    login: businessOwner,
    kind: 'ticket',
    agency: 'customs',
    category: 'feedback',
    status: 'submitted',
    ageDays: 2,
    text: 'Please open the cargo counter earlier on Saturdays.',
  },
  {
    ...RESIDENT_REPORT,
    category: 'illegal_parking',
    lat: 25.1881,
    lng: 55.2583,
    status: 'in_review',
    ageDays: 2,
    text: 'A van blocks the wheelchair ramp outside the clinic every morning.',
  },
  {
    ...RESIDENT_REPORT,
    category: 'noise',
    lat: 25.0805,
    lng: 55.1403,
    status: 'resolved',
    ageDays: 26,
    text: 'أعمال بناء صاخبة بعد منتصف الليل بجوار المبنى السكني.',
  },
  {
    ...NATIONAL_REQUEST,
    category: 'air_conditioning',
    status: 'scheduled',
    ageDays: 4,
    text: 'مكيّف المجلس لا يبرّد ويتسرّب منه الماء.',
  },
  {
    ...NATIONAL_REQUEST,
    category: 'plumbing',
    status: 'done',
    ageDays: 33,
    text: 'The water tank on the roof is leaking into the stairwell.',
  },
];

const seedSubmissions: Seed = async ({ app, simulator }) => {
  for (const { login, kind, status, ageDays, ...content } of FIXTURES) {
    const input = { ...content, id: randomUUID() };
    const { number } = await createSubmission(app.dependencies, getTestUserId(login), kind, input);

    // The history is written directly, because an event would be dated now.
    const date = addDaysToDate(simulator.getToday(), -ageDays);
    const change = { number, status, version: 2 };
    saveStatusChange(simulator, kind, change);
    await app.dependencies.database
      .updateTable('submissions')
      .set({
        ...change,
        createdAt: getCityInstant(date, '18:40'),
        updatedAt: getCityInstant(addDaysToDate(date, 1), '09:15'),
      })
      .where('kind', '=', kind)
      .where('number', '=', number)
      .execute();
  }
};

export default seedSubmissions;
