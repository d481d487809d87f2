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

export const DataExport = Type.Object(
  {
    exportedAt: Instant,
    records: Type.Unsafe<Record<string, object[]>>({
      type: 'object',
      description: "The user's rows, by table.",
      additionalProperties: Type.Array(Type.Object({}, { additionalProperties: true })),
    }),
  },
  { title: 'DataExport' },
);
export type DataExport = Static<typeof DataExport>;
