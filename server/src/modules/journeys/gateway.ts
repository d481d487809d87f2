import { Type } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf, Nullable } from '../../schemas/builders.js';
import { Instant } from '../../schemas/common.js';
import { Coordinates } from '../../schemas/coordinates.js';
import { JourneyLocation, JourneyPlan } from './schemas.js';

export const listJourneyLocations = defineGatewayOperation({
  method: 'GET',
  path: '/journeys/locations',
  summary: 'List the stations and areas of the city',
  agency: 'transport',
  request: Type.Object({}),
  response: ListOf(JourneyLocation),
});

export const getJourneyPlan = defineGatewayOperation({
  method: 'POST',
  path: '/journeys/plan',
  summary: 'Plan journeys between two points; `plan` is null when one is outside the service area',
  agency: 'transport',
  request: Type.Object({ origin: Coordinates, destination: Coordinates, departsAt: Instant }),
  response: Type.Object({ plan: Nullable(JourneyPlan) }),
});
