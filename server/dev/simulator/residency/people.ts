import { randomUUID } from 'node:crypto';
import { TEST_LOGINS, type TestLogin } from '../../test-logins.js';
import { createRandomDigits } from '../random.js';
import type { Simulator } from '../simulator.js';
import type { StateTable } from '../state-table.js';

export type Person = Omit<TestLogin, 'email'>;

/** Invented people whose IDs no account has verified, as listed in dev/README.md. */
export const SAMPLE_PEOPLE = {
  resident: {
    fullName: { ar: 'كريم منصور', en: 'Karim Mansour' },
    mobile: '+971500000104',
    nationalId: '784199045678904',
    subjectId: 'subject-sample-resident',
    isNational: false,
  },
  national: {
    fullName: { ar: 'حصة النعماني', en: 'Hessa Al Nomani' },
    mobile: '+971500000105',
    nationalId: '784199256789015',
    subjectId: 'subject-sample-national',
    isNational: true,
  },
  businessOwner: {
    fullName: { ar: 'دانيال أوكورو', en: 'Daniel Okoro' },
    mobile: '+971500000106',
    nationalId: '784198367890126',
    subjectId: 'subject-sample-business-owner',
    isNational: false,
  },
} satisfies Record<string, Person>;

/** Keyed on `subjectId`. */
export function getPersonTable(simulator: Simulator): StateTable<Person> {
  return simulator.getTable('people', () => {
    const people = [...Object.values(TEST_LOGINS), ...Object.values(SAMPLE_PEOPLE)];
    return people.map((person) => [person.subjectId, person]);
  });
}

/** Creates a person who has no records. */
export function createPerson(simulator: Simulator, { isNational = false } = {}): Person {
  const person = {
    fullName: { ar: 'ريم سعيد', en: 'Reem Saeed' },
    mobile: `+97158${createRandomDigits(7)}`,
    nationalId: `784${createRandomDigits(12)}`,
    subjectId: randomUUID(),
    isNational,
  };
  getPersonTable(simulator).set(person.subjectId, person);
  return person;
}
