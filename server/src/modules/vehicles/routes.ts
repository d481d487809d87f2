import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { IdParams, NoContent } from '../../schemas/common.js';
import { Quote } from '../quotes/schemas.js';
import { createVehicleRenewalQuote } from './renewal-quote.js';
import { Vehicle, VehicleList, VehicleRequest } from './schemas.js';
import { addVehicle, listVehicles, removeVehicle } from './service.js';

const vehicleRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;

  app.get(
    '/vehicles',
    {
      schema: {
        operationId: 'listVehicles',
        tags: ['vehicles'],
        summary: "List the user's vehicles, soonest expiry first",
        description: 'While the agency is unavailable, the stored vehicles are returned.',
        response: { 200: VehicleList },
      },
    },
    (request) => listVehicles(dependencies, getSession(request).userId),
  );

  app.post(
    '/vehicles',
    {
      config: {
        rateLimit: 'link',
        errorCodes: [
          'plate_invalid',
          'traffic_file_invalid',
          'vehicle_not_found',
          'vehicle_already_added',
          'limit_reached',
          'agency_unavailable',
        ],
      },
      schema: {
        operationId: 'addVehicle',
        tags: ['vehicles'],
        summary: 'Verify a plate against its traffic file and add the vehicle',
        body: VehicleRequest,
        response: { 201: Vehicle },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await addVehicle(dependencies, getSession(request).userId, request.body)),
  );

  app.delete(
    '/vehicles/:id',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'removeVehicle',
        tags: ['vehicles'],
        summary: 'Remove a vehicle',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await removeVehicle(dependencies.database, getSession(request).userId, request.params.id);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/vehicles/:id/renewal-quotes',
    {
      config: {
        rateLimit: 'lookup',
        errorCodes: ['not_found', 'vehicle_not_renewable', 'agency_unavailable'],
      },
      schema: {
        operationId: 'createVehicleRenewalQuote',
        tags: ['vehicles'],
        summary: "Get a payable quote for renewing a vehicle's registration",
        params: IdParams,
        response: { 201: Quote },
      },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      const quote = await createVehicleRenewalQuote(dependencies, userId, request.params.id);
      return reply.code(201).send(quote);
    },
  );
};

export default vehicleRoutes;
