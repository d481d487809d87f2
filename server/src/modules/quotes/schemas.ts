import { Type, type Static } from 'typebox';
import { AgencyId } from '../../schemas/agencies.js';
import { StringEnum } from '../../schemas/builders.js';
import { AmountFils, Instant, Uuid } from '../../schemas/common.js';

export const QUOTE_KINDS = ['parking', 'renewal', 'trade_name'] as const;

export const Quote = Type.Object(
  {
    id: Uuid,
    kind: StringEnum(QUOTE_KINDS),
    agency: AgencyId,
    subject: Type.String({ description: 'The plate, licence number or name on the receipt.' }),
    amountFils: AmountFils,
    expiresAt: Instant,
  },
  { title: 'Quote', description: 'Its id is the refId of a payment item of the same kind.' },
);
export type Quote = Static<typeof Quote>;

/** The kind alone does not identify a service, because two agencies issue renewal quotes. */
export type QuotedService = Pick<Quote, 'kind' | 'agency'>;
