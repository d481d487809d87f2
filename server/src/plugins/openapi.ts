import swagger from '@fastify/swagger';
import type { FastifySchema, RouteOptions } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { ErrorCode } from '../errors/error-codes.js';
import { describeProblemResponses } from '../errors/problem.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route's own error codes. Those of validation, access and rate limits are implied. */
    errorCodes?: ErrorCode[];
  }
}

export function listErrorCodes({ config = {}, schema = {} }: RouteOptions): ErrorCode[] {
  const errorCodes: ErrorCode[] = [...(config.errorCodes ?? []), 'service_unavailable'];
  if (schema.body || schema.querystring || schema.params) {
    errorCodes.push('validation_failed');
  }
  if (schema.body) {
    errorCodes.push('payload_too_large', 'unsupported_media_type');
  }
  if (config.access !== 'public') {
    errorCodes.push('unauthorized');
  }
  if (config.access === 'identity' || config.access === 'national') {
    errorCodes.push('forbidden');
  }
  if (config.rateLimit) {
    errorCodes.push('rate_limited');
  }
  return errorCodes;
}

function describeSecurity({ config }: RouteOptions): FastifySchema['security'] {
  if (config?.access === 'public') {
    return [];
  }
  return config?.access === 'optional' ? [{}, { bearerAuth: [] }] : [{ bearerAuth: [] }];
}

export const openApiPlugin = fastifyPlugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Liwan API', version: '1.0.0' },
      components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        security: describeSecurity(route),
        response: {
          ...(schema.response as object),
          ...describeProblemResponses(listErrorCodes(route)),
        },
      },
    }),
  });
});
