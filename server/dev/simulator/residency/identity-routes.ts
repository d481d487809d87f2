import { Type } from 'typebox';
import { deliverIdentityCode, findPerson } from '../../../src/modules/identity/gateway.js';
import type { LocalizedText } from '../../../src/schemas/common.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { createPerson, getPersonTable } from './people.js';

const NewPerson = Type.Object({ isNational: Type.Optional(Type.Boolean()) });

function formatIdentityCodeText(code: string): LocalizedText {
  return {
    ar: `الهوية والإقامة: الرمز ${code} يربط هويتك بحساب في ليوان. لا تشاركه مع أحد.`,
    en: `Identity and residency: code ${code} links your ID to a Liwan account. Do not share it.`,
  };
}

const identityRoutes: SimulatorRoutes = async (server, { simulator }) => {
  const people = getPersonTable(simulator);

  simulator.implementOperation(findPerson, ({ nationalId }) => {
    const person = people.listRows().find((candidate) => candidate.nationalId === nationalId);
    if (!person) {
      return { person: null };
    }
    const { subjectId, isNational, mobile } = person;
    return { person: { subjectId, isNational, maskedMobile: `05••••••${mobile.slice(-2)}` } };
  });

  simulator.implementOperation(deliverIdentityCode, ({ subjectId, code, language }) => {
    const person = people.get(subjectId);
    if (person) {
      const text = formatIdentityCodeText(code)[language];
      simulator.recordMessage({ channel: 'sms', recipient: person.mobile, code, text });
    }
    return { isSent: person !== undefined };
  });

  server.post('/control/people', { schema: { body: NewPerson } }, async ({ body }) =>
    createPerson(simulator, body),
  );
};

export default identityRoutes;
