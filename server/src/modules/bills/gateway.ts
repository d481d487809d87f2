import { Type, type Static } from 'typebox';
import { defineGatewayEvent } from '../../gateway/event.js';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { Provider } from '../../schemas/agencies.js';
import { ListOf, Nullable } from '../../schemas/builders.js';
import {
  AgencyReference,
  AmountFils,
  BalanceFils,
  CalendarDate,
  Instant,
  RecordVersion,
} from '../../schemas/common.js';

export const GatewayBill = Type.Object(
  {
    provider: Provider,
    accountNumber: Type.String({ maxLength: 40 }),
    agencyReference: AgencyReference,
    amountBilledFils: BalanceFils,
    amountDueFils: BalanceFils,
    minPartialFils: Nullable(AmountFils),
    dueDate: CalendarDate,
    paidAt: Nullable(Instant),
    version: RecordVersion,
  },
  { title: 'Bill' },
);
export type GatewayBill = Static<typeof GatewayBill>;

export const searchBills = defineGatewayOperation({
  method: 'POST',
  path: '/bills/search',
  summary: "List the open bills of a provider's accounts, and those paid in the last 30 days",
  request: Type.Object({ provider: Provider, accountNumbers: Type.Array(Type.String()) }),
  agency: (request) => request.provider,
  response: ListOf(GatewayBill),
});

export const billIssued = defineGatewayEvent({
  type: 'bill_issued',
  summary: 'A provider issued a bill',
  payload: GatewayBill,
});
