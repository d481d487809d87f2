import type { FastifyInstance } from 'fastify';
import { Problem } from '../../src/errors/problem.js';
import { listErrorCodes } from '../../src/plugins/openapi.js';
import { createAjv } from '../../src/schemas/ajv.js';

const ajv = createAjv();

/**
 * Collects the responses that differ from the OpenAPI description. It validates payloads before
 * serialization, because the serializer coerces wrong values silently.
 */
export function collectContractViolations(app: FastifyInstance) {
  const violations: string[] = [];
  app.addHook('preSerialization', async (request, reply, payload: Problem) => {
    const { method, url, schema } = request.routeOptions;
    const isError = reply.statusCode >= 400;
    const responseSchema = isError ? Problem : (schema?.response?.[reply.statusCode] ?? false);
    if (!ajv.validate(responseSchema, payload)) {
      violations.push(`${method} ${url} ${reply.statusCode}: ${ajv.errorsText()}`);
    }
    if (isError && url && !listErrorCodes(request.routeOptions).includes(payload.code)) {
      violations.push(`${method} ${url}: error code ${payload.code} is not in config.errorCodes`);
    }
  });
  return violations;
}
