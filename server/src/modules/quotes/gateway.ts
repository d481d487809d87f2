import { Type, type Static } from 'typebox';
import { AgencyReference, AmountFils, Instant } from '../../schemas/common.js';

export const GatewayQuote = Type.Object(
  { agencyReference: AgencyReference, amountFils: AmountFils, expiresAt: Instant },
  {
    title: 'Quote',
    description:
      'A price, which a credit with this agencyReference pays. The credit is declined when ' +
      'the quote has expired, is paid, or its subject has changed.',
  },
);
export type GatewayQuote = Static<typeof GatewayQuote>;
