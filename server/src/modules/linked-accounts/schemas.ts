import { Type, type Static } from 'typebox';
import { Provider } from '../../schemas/agencies.js';
import { TypedIdentifier, Uuid } from '../../schemas/common.js';

export const LinkedAccount = Type.Object(
  {
    id: Uuid,
    provider: Provider,
    accountNumber: Type.String(),
    nickname: Type.String({ description: 'Empty when the user gave none.' }),
    allowsPartial: Type.Boolean(),
    verified: Type.Boolean({ description: 'An account is stored only once its agency knows it.' }),
  },
  { title: 'LinkedAccount' },
);
export type LinkedAccount = Static<typeof LinkedAccount>;

export const LinkedAccountRequest = Type.Object(
  {
    provider: Provider,
    accountNumber: TypedIdentifier,
    nickname: Type.Optional(Type.String({ maxLength: 40 })),
  },
  { title: 'LinkedAccountRequest' },
);
export type LinkedAccountRequest = Static<typeof LinkedAccountRequest>;
