import type { LocalizedText } from '../src/schemas/common.js';

export interface TestLogin {
  fullName: LocalizedText;
  email: string;
  mobile: string;
  nationalId: string;
  /** The identity agency's identifier, on which the simulator keys this person's records. */
  subjectId: string;
  isNational: boolean;
}

/** Invented people. They sign in with a random code, as every user does. */
export const TEST_LOGINS = {
  resident: {
    fullName: { ar: 'نور حداد', en: 'Noor Haddad' },
    email: 'resident@example.com',
    mobile: '+971500000101',
    nationalId: '784198812345671',
    subjectId: 'subject-resident',
    isNational: false,
  },
  national: {
    fullName: { ar: 'سالم الراشد', en: 'Salem Al Rashed' },
    email: 'national@example.com',
    mobile: '+971500000102',
    nationalId: '784198523456782',
    subjectId: 'subject-national',
    isNational: true,
  },
  businessOwner: {
    fullName: { ar: 'مايا فارما', en: 'Maya Varma' },
    email: 'business@example.com',
    mobile: '+971500000103',
    nationalId: '784197934567893',
    subjectId: 'subject-business-owner',
    isNational: false,
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;
