import { Type, type Static } from 'typebox';
import { AgencyReference, Language, TypedIdentifier } from '../../schemas/common.js';
import { IssuedCode } from '../auth/schemas.js';

export const MaskedMobile = Type.String({
  maxLength: 40,
  description: "The number in the identity agency's records, with most digits hidden.",
});

export const IdentityCodeRequest = Type.Object(
  { nationalId: TypedIdentifier, language: Type.Optional(Language) },
  { title: 'IdentityCodeRequest' },
);
export type IdentityCodeRequest = Static<typeof IdentityCodeRequest>;

export const IssuedIdentityCode = Type.Object(
  { ...IssuedCode.properties, maskedMobile: MaskedMobile },
  { title: 'IssuedIdentityCode' },
);
export type IssuedIdentityCode = Static<typeof IssuedIdentityCode>;

/** The request of every gateway operation that lists the records of verified people. */
export const SubjectSearch = Type.Object({ subjectIds: Type.Array(AgencyReference) });
