import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, LocalizedText } from '../../schemas/common.js';
import { StoredText } from '../../schemas/text.js';

export const TradeActivity = Type.Object(
  {
    code: AgencyReference,
    name: StoredText,
    sector: LocalizedText,
    licenceType: StringEnum(['commercial', 'professional', 'industrial', 'tourism']),
  },
  { title: 'TradeActivity' },
);
export type TradeActivity = Static<typeof TradeActivity>;

export const searchTradeActivities = defineGatewayOperation({
  method: 'GET',
  path: '/trade-activities',
  summary: 'List the first 50 trade activities that match a name or code, by sector',
  agency: 'economy',
  request: Type.Object({ query: Type.Optional(Type.String({ maxLength: 100 })) }),
  response: ListOf(TradeActivity),
});
