import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { TOP_UP_PROVIDERS } from '../../schemas/agencies.js';
import { ListOf, Nullable, StringEnum } from '../../schemas/builders.js';
import { AmountFils, BalanceFils } from '../../schemas/common.js';
import { AmountOptions } from '../payments/schemas.js';

export const TopUpProvider = StringEnum(TOP_UP_PROVIDERS, { title: 'TopUpProvider' });
export type TopUpProvider = Static<typeof TopUpProvider>;

export const PrepaidBalance = Type.Object(
  {
    accountNumber: Type.String({ maxLength: 40 }),
    balanceFils: BalanceFils,
    balanceCapFils: Nullable(AmountFils),
    amountOptions: Nullable(AmountOptions),
  },
  {
    title: 'PrepaidBalance',
    description: 'amountOptions allows for the cap, and is null when no amount fits under it.',
  },
);
export type PrepaidBalance = Static<typeof PrepaidBalance>;

export const searchPrepaidBalances = defineGatewayOperation({
  method: 'POST',
  path: '/prepaid-balances/search',
  summary: "List the balances of a provider's prepaid accounts, and the top-ups that each accepts",
  request: Type.Object({ provider: TopUpProvider, accountNumbers: Type.Array(Type.String()) }),
  agency: (request) => request.provider,
  response: ListOf(PrepaidBalance),
});
