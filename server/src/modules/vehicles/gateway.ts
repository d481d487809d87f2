import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, AmountFils, CalendarDate } from '../../schemas/common.js';
import { StoredText } from '../../schemas/text.js';
import { GatewayQuote } from '../quotes/gateway.js';
import { PlateKey } from './plates.js';

const RenewalBlocker = StringEnum(
  ['too_early', 'open_fines', 'test_required', 'insurance_required'],
  { title: 'VehicleRenewalBlocker' },
);
export type RenewalBlocker = Static<typeof RenewalBlocker>;

export const RenewalTerms = Type.Object(
  {
    feeFils: AmountFils,
    earliestDate: CalendarDate,
    newExpiry: CalendarDate,
    blockers: Type.Array(RenewalBlocker, { description: 'Empty when the vehicle is eligible.' }),
  },
  { title: 'VehicleRenewalTerms' },
);
export type RenewalTerms = Static<typeof RenewalTerms>;

const Registration = Type.Object(
  {
    agencyReference: AgencyReference,
    ...PlateKey.properties,
    model: StoredText,
    modelYear: Type.Integer({ minimum: 1900, maximum: 2200 }),
    expiry: CalendarDate,
    renewalTerms: RenewalTerms,
  },
  { title: 'VehicleRegistration' },
);
export type Registration = Static<typeof Registration>;

export const findRegistration = defineGatewayOperation({
  method: 'POST',
  path: '/vehicles/lookup',
  summary: 'Verify that a plate belongs to a traffic file, and return its registration',
  agency: 'transport',
  request: Type.Object({ ...PlateKey.properties, trafficFileNumber: Type.String() }),
  response: Type.Object({ registration: Nullable(Registration) }),
});

export const searchRegistrations = defineGatewayOperation({
  method: 'POST',
  path: '/vehicles/search',
  summary: 'List the current registrations of several vehicles',
  agency: 'transport',
  request: Type.Object({ agencyReferences: Type.Array(AgencyReference) }),
  response: ListOf(Registration),
});

export const quoteVehicleRenewal = defineGatewayOperation({
  method: 'POST',
  path: '/vehicles/renewal-quotes',
  summary: 'Quote the renewal of a registration, unless the vehicle is not eligible',
  agency: 'transport',
  request: Type.Object({ agencyReference: AgencyReference }),
  response: Type.Object({ quote: Nullable(GatewayQuote) }),
});
