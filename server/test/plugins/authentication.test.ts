import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';

type OpenApiPaths = Record<string, Record<string, { security: object[] }>>;

const server = await startTestServer();

const { paths }: { paths: OpenApiPaths } = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

function listOperations(openApiPaths: OpenApiPaths) {
  return Object.entries(openApiPaths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, { security }]) => ({
      method,
      path,
      // An empty requirement makes the token optional.
      requiresSession: security.length > 0 && security.every((scheme) => 'bearerAuth' in scheme),
    })),
  );
}

const operations = listOperations(paths);

it('finds every route of the server in openapi.json, with the same access', () => {
  const serverOperations = listOperations(server.app.swagger().paths as OpenApiPaths);

  expect(new Set(operations)).toEqual(new Set(serverOperations));
});

it.each(operations.filter((operation) => operation.requiresSession))(
  'answers 401 to $method $path without a session',
  async ({ method, path }) => {
    const response = await server.guest[method](path.replace(/\{\w+\}/g, randomUUID()));

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  },
);
