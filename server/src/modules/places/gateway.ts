import { Type } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf } from '../../schemas/builders.js';
import { Place, PlaceType } from './schemas.js';

export const listCityPlaces = defineGatewayOperation({
  method: 'GET',
  path: '/places',
  summary: 'List every place of one type',
  agency: 'places',
  request: Type.Object({ type: PlaceType }),
  response: ListOf(Place),
});
