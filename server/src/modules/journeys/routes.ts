import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { JourneyPlan, JourneyQuery } from './schemas.js';
import { planJourneys } from './service.js';

const journeyRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/journeys',
    {
      config: {
        access: 'public',
        errorCodes: ['journey_endpoints_identical', 'journey_outside_city', 'agency_unavailable'],
      },
      schema: {
        operationId: 'planJourneys',
        tags: ['journeys'],
        summary: 'List the route options between two points, leaving at `departsAt` or now',
        querystring: JourneyQuery,
        response: { 200: JourneyPlan },
      },
    },
    (request) => planJourneys(app.dependencies, request.query),
  );
};

export default journeyRoutes;
