import { join } from 'node:path';
import type { GatewayEventType } from '../src/gateway/event.js';
import type { GatewayOperation } from '../src/gateway/operation.js';
import { listGatewayEvents } from '../src/modules/gateway-events/gateway.js';
import { importModules } from '../src/utils/import-modules.js';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../src');

/** Returns the named exports of every gateway.ts file. */
async function importContractExports(): Promise<[name: string, value: object][]> {
  const modules = await importModules<Record<string, object>>(SOURCE_DIRECTORY, /^gateway\.ts$/);
  return modules.flatMap((contractModule) => Object.entries(contractModule));
}

function isOperation(value: unknown): value is GatewayOperation {
  return value instanceof Object && 'method' in value && 'path' in value;
}

function isEventType(value: unknown): value is GatewayEventType {
  return value instanceof Object && 'type' in value && 'payload' in value;
}

function describeRequest({ method, request }: GatewayOperation): object {
  if (method === 'POST') {
    return {
      requestBody: { required: true, content: { 'application/json': { schema: request } } },
    };
  }
  const requiredNames = new Set<string>(request.required);
  const parameters = Object.entries(request.properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: requiredNames.has(name),
    schema,
  }));
  return { parameters };
}

function describeOperation(operationId: string, operation: GatewayOperation): object {
  return {
    operationId,
    summary: operation.summary,
    tags: [typeof operation.agency === 'string' ? operation.agency : 'agency named in the request'],
    ...describeRequest(operation),
    responses: {
      200: {
        description: 'Result',
        content: { 'application/json': { schema: operation.response } },
      },
      400: { description: 'The request does not match its schema' },
      503: { description: 'The agency is unavailable' },
    },
  };
}

export async function describeGateway(): Promise<object> {
  const paths: Record<string, Record<string, object>> = {};
  const contractExports = await importContractExports();
  const eventTypes = contractExports.map(([, value]) => value).filter(isEventType);
  for (const [name, value] of contractExports) {
    if (isOperation(value)) {
      const method = value.method.toLowerCase();
      const extensions = value.path === listGatewayEvents.path && { 'x-event-types': eventTypes };
      const description = { ...describeOperation(name, value), ...extensions };
      paths[value.path] = { ...paths[value.path], [method]: description };
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Agency gateway contract', version: '1.0.0' },
    security: [{ apiKey: [] }],
    components: { securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
