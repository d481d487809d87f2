import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ApiError } from '../../errors/api-error.js';
import { normalizeTrackingNumber } from '../../input/tracking-number.js';
import { TypedIdentifier } from '../../schemas/common.js';
import { findShipment, Shipment } from './gateway.js';

const shipmentRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { agencyGateway } = app.dependencies;

  app.get(
    '/shipments',
    {
      config: {
        access: 'public',
        errorCodes: [
          'tracking_number_invalid',
          'check_digit_incorrect',
          'not_found',
          'agency_unavailable',
        ],
      },
      schema: {
        operationId: 'trackShipment',
        tags: ['shipments'],
        summary: 'Get a shipment and its events by tracking number',
        querystring: Type.Object({ trackingNumber: TypedIdentifier }),
        response: { 200: Shipment },
      },
    },
    async (request) => {
      const trackingNumber = normalizeTrackingNumber(request.query.trackingNumber);
      const { shipment } = await agencyGateway.call(findShipment, { trackingNumber });
      if (!shipment) {
        throw new ApiError('not_found', 'No shipment has this trackingNumber');
      }
      return shipment;
    },
  );
};

export default shipmentRoutes;
