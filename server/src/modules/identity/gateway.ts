import { Type } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { Nullable } from '../../schemas/builders.js';
import { AgencyReference, Language } from '../../schemas/common.js';
import { MaskedMobile } from './schemas.js';

export const findPerson = defineGatewayOperation({
  method: 'POST',
  path: '/identity/lookup',
  summary: 'Find the holder of a national ID',
  agency: 'residency',
  request: Type.Object({ nationalId: Type.String() }),
  response: Type.Object({
    person: Nullable(
      Type.Object({
        subjectId: AgencyReference,
        isNational: Type.Boolean(),
        maskedMobile: MaskedMobile,
      }),
    ),
  }),
});

export const deliverIdentityCode = defineGatewayOperation({
  method: 'POST',
  path: '/identity/messages',
  summary: "Send a one-time code to the mobile number in the identity agency's records",
  agency: 'residency',
  request: Type.Object({ subjectId: AgencyReference, code: Type.String(), language: Language }),
  response: Type.Object({ isSent: Type.Boolean() }),
});
