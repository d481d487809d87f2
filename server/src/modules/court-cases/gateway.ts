import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable, StringEnum } from '../../schemas/builders.js';
import { CalendarDate, LocalizedText } from '../../schemas/common.js';

const CourtCase = Type.Object(
  {
    number: Type.String({ description: 'serial/year, which is unique within one court only.' }),
    court: LocalizedText,
    status: StringEnum(['registered', 'in_progress', 'adjourned', 'judgment_issued', 'closed']),
    nextHearing: Nullable(CalendarDate),
  },
  { title: 'CourtCase' },
);
export type CourtCase = Static<typeof CourtCase>;

export const searchCourtCases = defineGatewayOperation({
  method: 'POST',
  path: '/court-cases/search',
  summary: "List every court's case with a number",
  agency: 'courts',
  request: Type.Object({ number: Type.String() }),
  response: ListOf(CourtCase),
});
