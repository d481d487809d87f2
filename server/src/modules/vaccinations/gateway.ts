import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { StoredText } from '../../schemas/text.js';

const ScheduledDose = Type.Object(
  {
    vaccine: StoredText,
    protectsAgainst: StoredText,
    ageMonths: Type.Integer({ minimum: 0, maximum: 240 }),
  },
  { title: 'ScheduledDose' },
);
export type ScheduledDose = Static<typeof ScheduledDose>;

export const getVaccinationSchedule = defineGatewayOperation({
  method: 'GET',
  path: '/vaccination-schedule',
  summary: 'List the doses of the childhood vaccination schedule',
  agency: 'health',
  request: Type.Object({}),
  response: Type.Object({ items: Type.Array(ScheduledDose, { minItems: 1, maxItems: 100 }) }),
});
