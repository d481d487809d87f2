import { Type, type Static } from 'typebox';
import { defineGatewayEvent } from '../../gateway/event.js';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, AmountFils, CalendarDate, RecordVersion } from '../../schemas/common.js';
import { StoredText } from '../../schemas/text.js';
import { PlateKey } from '../vehicles/plates.js';

export const FineDetails = Type.Object({
  number: AgencyReference,
  ...PlateKey.properties,
  amountFils: AmountFils,
  status: StringEnum(['open', 'paid']),
  date: CalendarDate,
  dueDate: CalendarDate,
  offence: StoredText,
  location: StoredText,
});

const GatewayFine = Type.Object(
  { ...FineDetails.properties, version: RecordVersion },
  { title: 'Fine' },
);
export type GatewayFine = Static<typeof GatewayFine>;

const FineLookupResult = Type.Object(
  { isRegistered: Type.Boolean(), items: Type.Array(GatewayFine) },
  { title: 'FineLookupResult' },
);
export type FineLookupResult = Static<typeof FineLookupResult>;

export const findPlateFines = defineGatewayOperation({
  method: 'POST',
  path: '/fines/plate-lookup',
  summary: 'Verify a plate, and list its open and recently paid fines',
  agency: 'police',
  request: PlateKey,
  response: FineLookupResult,
});

export const findLicenceFines = defineGatewayOperation({
  method: 'POST',
  path: '/fines/licence-lookup',
  summary: 'Verify a driving licence number, and list its open and recently paid fines',
  agency: 'police',
  request: Type.Object({ licenceNumber: Type.String() }),
  response: FineLookupResult,
});

export const searchFines = defineGatewayOperation({
  method: 'POST',
  path: '/fines/search',
  summary: 'List the open and recently paid fines of several plates',
  agency: 'police',
  request: Type.Object({ plates: Type.Array(PlateKey) }),
  response: ListOf(GatewayFine),
});

export const fineIssued = defineGatewayEvent({
  type: 'fine_issued',
  summary: 'The police issued a traffic fine',
  payload: GatewayFine,
});
