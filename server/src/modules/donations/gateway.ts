import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { StringEnum } from '../../schemas/builders.js';
import { LocalizedText } from '../../schemas/common.js';
import { AmountOptions } from '../payments/schemas.js';

export const FOUNDATION_IDS = ['charity_a', 'charity_b'] as const;

const FoundationId = StringEnum(FOUNDATION_IDS, { title: 'FoundationId' });

const Foundation = Type.Object(
  {
    id: FoundationId,
    mission: LocalizedText,
    programmes: Type.Array(Type.Object({ name: LocalizedText, summary: LocalizedText })),
    amountOptions: AmountOptions,
  },
  { title: 'Foundation' },
);
export type Foundation = Static<typeof Foundation>;

export const getFoundation = defineGatewayOperation({
  method: 'GET',
  path: '/foundation',
  summary: 'Get what a charitable foundation does, and the donations that it accepts',
  request: Type.Object({ id: FoundationId }),
  agency: (request) => request.id,
  response: Foundation,
});
