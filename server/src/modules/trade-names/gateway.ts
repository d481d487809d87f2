import { Type, type Static } from 'typebox';
import { defineGatewayEvent } from '../../gateway/event.js';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, LocalizedText } from '../../schemas/common.js';
import { StoredText } from '../../schemas/text.js';
import { GatewayQuote } from '../quotes/gateway.js';
import { TradeActivity } from '../trade-activities/gateway.js';

export const TradeNameStatus = StringEnum(['pending', 'reserved', 'rejected'], {
  title: 'TradeNameStatus',
});
export type TradeNameStatus = Static<typeof TradeNameStatus>;

export const TradeNameRejection = Type.Object(
  { field: StringEnum(['nameAr', 'nameEn']), reason: LocalizedText },
  { title: 'TradeNameRejection' },
);
export type TradeNameRejection = Static<typeof TradeNameRejection>;

export const quoteTradeName = defineGatewayOperation({
  method: 'POST',
  path: '/trade-names/quotes',
  summary: 'Check a trade name, and quote its reservation if it is acceptable',
  agency: 'economy',
  request: Type.Object({
    nameAr: Type.String(),
    nameEn: Type.String(),
    activityCode: Type.String(),
  }),
  response: Type.Object({
    activity: Nullable(TradeActivity),
    rejections: Type.Array(TradeNameRejection),
    quote: Nullable(GatewayQuote),
    holdDayCount: Type.Integer({ minimum: 1 }),
  }),
});

const TradeNameStatusChange = Type.Object({
  number: AgencyReference,
  status: TradeNameStatus,
  reason: Type.Optional(StoredText),
});
export type TradeNameStatusChange = Static<typeof TradeNameStatusChange>;

export const tradeNameStatusChanged = defineGatewayEvent({
  type: 'trade_name_status_changed',
  summary: 'A trade name reservation was put under review, confirmed or rejected',
  payload: TradeNameStatusChange,
});
