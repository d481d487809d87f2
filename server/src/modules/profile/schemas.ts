import { Type, type Static } from 'typebox';
import { Nullable } from '../../schemas/builders.js';
import { Instant, Language, Uuid } from '../../schemas/common.js';

export const User = Type.Object(
  {
    id: Uuid,
    fullName: Nullable(Type.String()),
    email: Nullable(Type.String()),
    mobile: Nullable(Type.String({ description: 'E.164' })),
    language: Language,
    isIdentityVerified: Type.Boolean(),
    isNational: Type.Boolean(),
    createdAt: Instant,
  },
  { title: 'User' },
);
export type User = Static<typeof User>;

export const UserUpdate = Type.Object(
  {
    fullName: Type.Optional(Type.String({ maxLength: 100, description: 'Blank removes it.' })),
    language: Type.Optional(Language),
  },
  { title: 'UserUpdate' },
);
export type UserUpdate = Static<typeof UserUpdate>;
