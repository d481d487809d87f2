import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, AmountFils, Instant, LocalizedText } from '../../schemas/common.js';

const ShipmentEvent = Type.Object(
  { occurredAt: Instant, description: LocalizedText, location: LocalizedText },
  { title: 'ShipmentEvent' },
);

export const Shipment = Type.Object(
  {
    trackingNumber: Type.String(),
    status: StringEnum(['in_transit', 'held_at_customs', 'out_for_delivery', 'delivered']),
    origin: LocalizedText,
    destination: LocalizedText,
    events: Type.Array(ShipmentEvent, { minItems: 1, description: 'Newest first.' }),
  },
  { title: 'Shipment' },
);
export type Shipment = Static<typeof Shipment>;

const ShippingLocation = Type.Object(
  { id: AgencyReference, name: LocalizedText },
  { title: 'ShippingLocation' },
);

const WeightGrams = Type.Integer({ minimum: 1, maximum: 1_000_000 });

const ShippingRate = Type.Object(
  {
    serviceName: LocalizedText,
    priceFils: AmountFils,
    deliveryDayCount: Type.Integer({ minimum: 1, description: 'In working days, at most.' }),
  },
  { title: 'ShippingRate' },
);
export type ShippingRate = Static<typeof ShippingRate>;

export const findShipment = defineGatewayOperation({
  method: 'POST',
  path: '/shipments/lookup',
  summary: 'Find a shipment and its events by tracking number',
  agency: 'post',
  request: Type.Object({ trackingNumber: Type.String() }),
  response: Type.Object({ shipment: Nullable(Shipment) }),
});

export const getShippingOptions = defineGatewayOperation({
  method: 'GET',
  path: '/shipping-options',
  summary: 'Get the origins, destinations and weight limit of parcels',
  agency: 'post',
  request: Type.Object({}),
  response: Type.Object(
    {
      origins: Type.Array(ShippingLocation, { minItems: 1 }),
      destinations: Type.Array(ShippingLocation, { minItems: 1 }),
      maximumWeightGrams: WeightGrams,
    },
    { title: 'ShippingOptions' },
  ),
});

export const listShippingRates = defineGatewayOperation({
  method: 'GET',
  path: '/shipping-rates',
  summary: 'List the services that carry a parcel, cheapest first',
  agency: 'post',
  request: Type.Object({
    origin: AgencyReference,
    destination: AgencyReference,
    weightGrams: WeightGrams,
  }),
  response: ListOf(ShippingRate),
});
