import { Type, type Static } from 'typebox';
import { AgencyId } from '../../schemas/agencies.js';
import { Nullable } from '../../schemas/builders.js';
import {
  CalendarDate,
  Instant,
  LocalizedText,
  TypedIdentifier,
  Uuid,
} from '../../schemas/common.js';
import type { QuotedService } from '../quotes/schemas.js';
import { RenewalTerms } from './gateway.js';
import { PlateKey, TypedPlate } from './plates.js';

export const VEHICLE_RENEWAL_SERVICE: QuotedService = { kind: 'renewal', agency: 'transport' };

export const Vehicle = Type.Object(
  {
    id: Uuid,
    ...PlateKey.properties,
    model: LocalizedText,
    modelYear: Type.Integer(),
    expiry: CalendarDate,
    renewable: Type.Boolean(),
    renewalTerms: Nullable(RenewalTerms),
    updatedAt: Instant,
  },
  {
    title: 'Vehicle',
    description:
      'renewalTerms is null when the agency did not return the vehicle, as in an outage.',
  },
);
export type Vehicle = Static<typeof Vehicle>;

export const VehicleList = Type.Object(
  { items: Type.Array(Vehicle), unavailableAgencies: Type.Array(AgencyId) },
  { title: 'VehicleList' },
);
export type VehicleList = Static<typeof VehicleList>;

export const VehicleRequest = Type.Object(
  { ...TypedPlate.properties, trafficFileNumber: TypedIdentifier },
  { title: 'VehicleRequest' },
);
export type VehicleRequest = Static<typeof VehicleRequest>;
