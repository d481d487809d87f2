import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { GatewayOperation } from '../src/gateway/operation.js';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../src');

/** Returns the named exports of every gateway.ts file. */
async function importContractExports(): Promise<[name: string, value: object][]> {
  const filePaths = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const modules = await Promise.all(
    filePaths
      .filter((filePath) => basename(filePath) === 'gateway.ts')
      .sort()
      .map((filePath) => pathToFileURL(join(SOURCE_DIRECTORY, filePath)).href)
      .map((moduleUrl) => import(moduleUrl) as Promise<Record<string, object>>),
  );
  return modules.flatMap((contractModule) => Object.entries(contractModule));
}

function isOperation(value: unknown): value is GatewayOperation {
  return value instanceof Object && 'method' in value && 'path' in value;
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
  for (const [name, value] of await importContractExports()) {
    if (isOperation(value)) {
      const method = value.method.toLowerCase();
      paths[value.path] = { ...paths[value.path], [method]: describeOperation(name, value) };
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
