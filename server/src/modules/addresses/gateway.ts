import { Type, type Static } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable } from '../../schemas/builders.js';
import { LocalizedText } from '../../schemas/common.js';
import { Coordinates } from '../../schemas/coordinates.js';

export const BUILDING_CODE_LENGTH = 10;

const BuildingCode = Type.String({ pattern: '^\\d{10}$', maxLength: BUILDING_CODE_LENGTH });

export const Address = Type.Object(
  {
    buildingCode: BuildingCode,
    name: LocalizedText,
    street: LocalizedText,
    area: LocalizedText,
    ...Coordinates.properties,
  },
  { title: 'Address' },
);
export type Address = Static<typeof Address>;

export const findBuilding = defineGatewayOperation({
  method: 'POST',
  path: '/addresses/lookup',
  summary: 'Find the address of a building code',
  agency: 'municipality',
  request: Type.Object({ buildingCode: BuildingCode }),
  response: Type.Object({ address: Nullable(Address) }),
});

export const searchAddresses = defineGatewayOperation({
  method: 'POST',
  path: '/addresses/search',
  summary: 'List the best matches for a building, street or area name in either language',
  agency: 'municipality',
  request: Type.Object({ query: Type.String({ minLength: 1, maxLength: 100 }) }),
  response: ListOf(Address),
});
