import { Type, type Static } from 'typebox';
import { Nullable } from '../../schemas/builders.js';
import { Instant, Language, TypedIdentifier, Uuid } from '../../schemas/common.js';
import { User } from '../profile/schemas.js';

export const CodeRequest = Type.Object(
  {
    identifier: Type.String({
      minLength: 1,
      maxLength: 320,
      description: 'An email address or mobile number, as typed.',
    }),
    language: Type.Optional(Language),
  },
  { title: 'CodeRequest' },
);

export const IssuedCode = Type.Object(
  { requestId: Uuid, expiresAt: Instant, resendAt: Instant },
  { title: 'IssuedCode' },
);
export type IssuedCode = Static<typeof IssuedCode>;

export const CodeVerification = Type.Object(
  { requestId: Uuid, code: TypedIdentifier },
  { title: 'CodeVerification' },
);
export type CodeVerification = Static<typeof CodeVerification>;

export const SignInRequest = Type.Object(
  { ...CodeVerification.properties, deviceName: Type.Optional(Type.String({ maxLength: 100 })) },
  { title: 'SignInRequest' },
);

export const SignInResult = Type.Object(
  { token: Type.String(), user: User },
  { title: 'SignInResult' },
);

export const DeviceSession = Type.Object(
  {
    id: Uuid,
    deviceName: Nullable(Type.String()),
    isCurrent: Type.Boolean(),
    createdAt: Instant,
    lastUsedAt: Instant,
  },
  { title: 'DeviceSession', description: 'lastUsedAt is updated at most once a day.' },
);
export type DeviceSession = Static<typeof DeviceSession>;
