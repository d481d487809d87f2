import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { AmountFils, Instant, LocalizedText } from '../../schemas/common.js';
import { GatewayQuote } from '../quotes/gateway.js';
import { PlateKey } from '../vehicles/plates.js';

const MINUTES_PER_WEEK = 7 * 24 * 60;

export const ParkingMinutes = Type.Integer({ minimum: 1, maximum: MINUTES_PER_WEEK });

/** A plate has at most one session in a zone. */
export const ParkingKey = Type.Object({ ...PlateKey.properties, zone: Type.String() });
export type ParkingKey = Static<typeof ParkingKey>;

const ParkingRefusal = StringEnum(
  ['plate_not_found', 'zone_not_found', 'parking_duration_invalid', 'parking_free'],
  { title: 'ParkingRefusal' },
);
export type ParkingRefusal = Static<typeof ParkingRefusal>;

const ParkingOption = Type.Object(
  { minutes: ParkingMinutes, amountFils: AmountFils, endsAt: Instant },
  { title: 'ParkingOption', description: 'Free hours do not count towards minutes.' },
);

export const ParkingPrices = Type.Object(
  {
    ...ParkingKey.properties,
    zoneName: LocalizedText,
    paidUntil: Nullable(Instant),
    freeUntil: Nullable(Instant),
    options: Type.Array(ParkingOption),
  },
  {
    title: 'ParkingPrices',
    description:
      'Time is sold from paidUntil, the end of the active session, or else from now. ' +
      'When that moment is in free hours, freeUntil is set and options is empty.',
  },
);
export type ParkingPrices = Static<typeof ParkingPrices>;

export const getParkingPrices = defineGatewayOperation({
  method: 'POST',
  path: '/parking/prices',
  summary: 'List the durations that a plate can buy in a zone',
  agency: 'transport',
  request: ParkingKey,
  response: Type.Object({ prices: Nullable(ParkingPrices), refusal: Nullable(ParkingRefusal) }),
});

export const quoteParking = defineGatewayOperation({
  method: 'POST',
  path: '/parking/quotes',
  summary: 'Quote a parking session, or the extension of the active one',
  agency: 'transport',
  request: Type.Object({ ...ParkingKey.properties, minutes: ParkingMinutes }),
  response: Type.Object({ quote: Nullable(GatewayQuote), refusal: Nullable(ParkingRefusal) }),
});
