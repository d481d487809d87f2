import { Type, type Static } from 'typebox';
import { PageLimit } from '../../database/pagination.js';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { AgencyReference, Language } from '../../schemas/common.js';
import { Coordinates, Latitude, Longitude } from '../../schemas/coordinates.js';

export const PLACE_TYPES = [
  'fuel_station',
  'testing_centre',
  'atm',
  'mosque',
  'pharmacy',
  'police_station',
  'health_facility',
] as const;

export const PlaceType = StringEnum(PLACE_TYPES, { title: 'PlaceType' });
export type PlaceType = Static<typeof PlaceType>;

const Name = Type.String({ minLength: 1, maxLength: 120 });
const LocalizedName = Type.Object({ ar: Name, en: Name });

export const Place = Type.Object(
  {
    id: AgencyReference,
    type: PlaceType,
    name: LocalizedName,
    area: LocalizedName,
    ...Coordinates.properties,
    open24h: Type.Boolean(),
    phone: Nullable(Type.String({ maxLength: 20 })),
  },
  { title: 'Place' },
);
export type Place = Static<typeof Place>;

export const PlaceQuery = Type.Object(
  {
    type: PlaceType,
    lat: Type.Optional(Latitude),
    lng: Type.Optional(Longitude),
    area: Type.Optional(Type.String({ maxLength: 100 })),
    open24h: Type.Optional(Type.Boolean()),
    language: Type.Optional(Language),
    cursor: Type.Optional(Type.String({ pattern: '^[\\w-]+$', maxLength: 1000 })),
    limit: Type.Optional(PageLimit),
  },
  { dependencies: { lat: ['lng'], lng: ['lat'] } },
);
export type PlaceQuery = Static<typeof PlaceQuery>;
