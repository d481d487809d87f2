import { isBrokenCircuitError } from 'cockatiel';
import type { FastifyBaseLogger } from 'fastify';
import { AGENCY_IDS, type GatewayTarget } from '../schemas/agencies.js';
import type { Clock } from '../utils/time.js';
import { createUnavailableError, type AgencyGateway } from './agency-gateway.js';
import { CircuitBreakers } from './circuit-breakers.js';
import { HttpTransport, type HttpTransportOptions } from './http-transport.js';
import { getOperationTarget } from './operation.js';

interface HttpAgencyGatewayOptions extends HttpTransportOptions {
  clock: Clock;
  logger: FastifyBaseLogger;
}

export function createHttpAgencyGateway(options: HttpAgencyGatewayOptions): AgencyGateway {
  const transport = new HttpTransport(options);
  const breakers = new CircuitBreakers(options.clock);
  const failureListeners = new Set<(target: GatewayTarget) => void>();

  return {
    async call(operation, request) {
      const agency = getOperationTarget(operation, request);
      try {
        return await breakers.execute(agency, () => transport.send(operation, request));
      } catch (error) {
        if (!isBrokenCircuitError(error)) {
          options.logger.warn({ err: error, agency, path: operation.path }, 'gateway call failed');
        }
        failureListeners.forEach((listener) => listener(agency));
        throw createUnavailableError(agency);
      }
    },
    isCircuitOpen: (target) => breakers.isOpen(target),
    listUnavailableAgencies: () => AGENCY_IDS.filter((agency) => breakers.hasRecentOutage(agency)),
    onFailure: (listener) => failureListeners.add(listener),
    close: () => transport.close(),
  };
}
