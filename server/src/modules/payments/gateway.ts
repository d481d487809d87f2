import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { AgencyId } from '../../schemas/agencies.js';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import {
  AgencyReference,
  AmountFils,
  BalanceFils,
  CalendarDate,
  Instant,
  RecordVersion,
  Uuid,
} from '../../schemas/common.js';
import { Card, PaymentFailureCode, PaymentKind } from './schemas.js';

const Credit = Type.Object(
  { kind: PaymentKind, agency: AgencyId, agencyReference: AgencyReference, amountFils: AmountFils },
  { title: 'Credit' },
);
export type Credit = Static<typeof Credit>;

const CreditResult = Type.Object(
  {
    balance: Type.Optional(
      Type.Object(
        { amountFils: BalanceFils, version: RecordVersion },
        { description: 'The absolute balance of a bill, fine or prepaid account.' },
      ),
    ),
    confirmationNumber: Type.Optional(AgencyReference),
    expiryDate: Type.Optional(CalendarDate),
    endsAt: Type.Optional(Instant),
  },
  { title: 'CreditResult' },
);
export type CreditResult = Static<typeof CreditResult>;

const Charge = Type.Object({ paymentId: Uuid, card: Card, credits: Type.Array(Credit) });
export type Charge = Static<typeof Charge>;

const ChargeResult = Type.Object(
  {
    status: StringEnum(['succeeded', 'declined', 'refunded', 'cancelled']),
    failureCode: Nullable(PaymentFailureCode),
    processorRef: Nullable(AgencyReference),
    creditResults: Type.Array(CreditResult, {
      description: 'One per credit, in request order, when status is succeeded.',
    }),
  },
  { title: 'ChargeResult' },
);
export type ChargeResult = Static<typeof ChargeResult>;

export const chargePayment = defineGatewayOperation({
  method: 'POST',
  path: '/payments',
  summary: 'Charge a card and credit the agencies, all or nothing, at most once per paymentId',
  agency: 'payments',
  request: Charge,
  response: ChargeResult,
});

export const cancelPayment = defineGatewayOperation({
  method: 'POST',
  path: '/payments/cancel',
  summary: "Atomically return a paymentId's existing result, or block it against a late charge",
  agency: 'payments',
  request: Type.Object({ paymentId: Uuid }),
  response: ChargeResult,
});
