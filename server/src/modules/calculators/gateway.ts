import { Type } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';

const Percent = Type.Integer({ minimum: 0, maximum: 100 });

const RentBand = Type.Object(
  { maxPercentBelowAverage: Percent, increasePercent: Percent },
  { title: 'RentBand' },
);

export const listRentBands = defineGatewayOperation({
  method: 'GET',
  path: '/rent-bands',
  summary: 'List the allowed rent increases, by how far a rent is below the average',
  agency: 'land',
  request: Type.Object({}),
  response: Type.Object({
    items: Type.Array(RentBand, {
      minItems: 1,
      description: 'In ascending order of maxPercentBelowAverage, which is 100 in the last band.',
    }),
  }),
});
