import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { CalendarDate } from '../../schemas/common.js';

const LandTotal = Type.Object(
  {
    startDate: CalendarDate,
    transactionCount: Type.Integer({ minimum: 0 }),
    valueFils: Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER }),
  },
  { title: 'LandTotal', description: 'The transactions of the day or month from startDate.' },
);
export type LandTotal = Static<typeof LandTotal>;

export const getLandTotals = defineGatewayOperation({
  method: 'GET',
  path: '/land-transactions',
  summary: 'Get the totals of the 14 days and the 12 whole months before a date, oldest first',
  agency: 'land',
  request: Type.Object({ date: CalendarDate }),
  response: Type.Object(
    {
      daily: Type.Array(LandTotal, { minItems: 1 }),
      monthly: Type.Array(LandTotal, { minItems: 1 }),
    },
    { title: 'LandTotals' },
  ),
});
