import { Type, type Static } from 'typebox';
import { Nullable } from '../../schemas/builders.js';
import {
  CalendarDate,
  Instant,
  LocalizedText,
  TypedIdentifier,
  Uuid,
} from '../../schemas/common.js';
import { Quote, type QuotedService } from '../quotes/schemas.js';
import { TradeNameRejection, TradeNameStatus } from './gateway.js';

export const TRADE_NAME_SERVICE: QuotedService = { kind: 'trade_name', agency: 'economy' };

export const MAX_TRADE_NAME_LENGTH = 80;

const TypedName = Type.String({ minLength: 1, maxLength: MAX_TRADE_NAME_LENGTH });

export const TradeNameRequest = Type.Object(
  { nameAr: TypedName, nameEn: TypedName, activityCode: TypedIdentifier },
  { title: 'TradeNameRequest' },
);
export type TradeNameRequest = Static<typeof TradeNameRequest>;

export const TradeNameCheck = Type.Object(
  {
    rejections: Type.Array(TradeNameRejection),
    quote: Nullable(Quote),
    holdDayCount: Type.Integer({ description: 'For how long a reservation holds the name.' }),
  },
  { title: 'TradeNameCheck', description: 'quote is null when there is a rejection.' },
);
export type TradeNameCheck = Static<typeof TradeNameCheck>;

export const TradeNameReservation = Type.Object(
  {
    id: Uuid,
    number: Type.String(),
    nameAr: Type.String(),
    nameEn: Type.String(),
    activityCode: Type.String(),
    activityName: LocalizedText,
    status: TradeNameStatus,
    reason: Nullable(LocalizedText),
    expiry: Nullable(CalendarDate),
    createdAt: Instant,
  },
  { title: 'TradeNameReservation', description: 'Its id is that of the quote that was paid.' },
);
export type TradeNameReservation = Static<typeof TradeNameReservation>;
