import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, AmountFils, CalendarDate, LocalizedText } from '../../schemas/common.js';

const HousingApplication = Type.Object(
  {
    id: AgencyReference,
    type: LocalizedText,
    status: StringEnum(['under_review', 'documents_required', 'approved', 'rejected']),
    submittedDate: CalendarDate,
    amountFils: Nullable(AmountFils),
    note: Nullable(LocalizedText),
  },
  { title: 'HousingApplication' },
);
export type HousingApplication = Static<typeof HousingApplication>;

export const searchHousingApplications = defineGatewayOperation({
  method: 'POST',
  path: '/housing-applications/search',
  summary: "List a national's housing applications, newest first",
  agency: 'housing',
  request: Type.Object({ subjectId: AgencyReference }),
  response: ListOf(HousingApplication),
});
