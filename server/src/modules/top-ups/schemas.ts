import { Type, type Static } from 'typebox';
import { LinkedAccount } from '../linked-accounts/schemas.js';
import { PrepaidBalance, TopUpProvider } from './gateway.js';

export const TopUpAccount = Type.Object(
  {
    id: LinkedAccount.properties.id,
    provider: TopUpProvider,
    nickname: LinkedAccount.properties.nickname,
    ...PrepaidBalance.properties,
  },
  {
    title: 'TopUpAccount',
    description: 'A linked account. amountOptions is null when its balance is too near the cap.',
  },
);
export type TopUpAccount = Static<typeof TopUpAccount>;
