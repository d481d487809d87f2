import { Type, type Static } from 'typebox';
import { Instant, TypedIdentifier, Uuid } from '../../schemas/common.js';
import type { QuotedService } from '../quotes/schemas.js';
import { TypedPlate } from '../vehicles/plates.js';
import { ParkingKey, ParkingMinutes } from './gateway.js';

export const PARKING_SERVICE: QuotedService = { kind: 'parking', agency: 'transport' };

export const ParkingQuery = Type.Object({ ...TypedPlate.properties, zone: TypedIdentifier });
export type ParkingQuery = Static<typeof ParkingQuery>;

export const ParkingQuoteRequest = Type.Object(
  { ...ParkingQuery.properties, minutes: ParkingMinutes },
  { title: 'ParkingQuoteRequest' },
);
export type ParkingQuoteRequest = Static<typeof ParkingQuoteRequest>;

export const ParkingSession = Type.Object(
  {
    id: Uuid,
    ...ParkingKey.properties,
    minutes: Type.Integer({ description: 'Includes the extensions.' }),
    endsAt: Instant,
  },
  { title: 'ParkingSession' },
);
export type ParkingSession = Static<typeof ParkingSession>;
