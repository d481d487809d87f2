import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function postRawBody(payload: string, contentType = 'application/json') {
  const headers = { 'content-type': contentType };
  return server.app.inject({ method: 'POST', url: '/auth/code', headers, payload });
}

it('answers an unknown path with problem details', async () => {
  const response = await server.guest.get('/unknown');

  expect(response.headers['content-type']).toContain('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, code: 'not_found', title: 'Not Found' });
});

it('answers malformed JSON with validation_failed', async () => {
  expect((await postRawBody('{')).json().code).toBe('validation_failed');
});

it('answers a body above 64 KB with payload_too_large', async () => {
  const payload = JSON.stringify({ identifier: 'a'.repeat(64 * 1024) });

  expect((await postRawBody(payload)).json()).toMatchObject({
    status: 413,
    code: 'payload_too_large',
  });
});

it('answers an XML body with unsupported_media_type', async () => {
  expect((await postRawBody('<a/>', 'application/xml')).json().code).toBe('unsupported_media_type');
});

it('rejects Infinity as an integer query parameter', async () => {
  const user = await server.signIn();

  expect((await user.get('/payments?limit=Infinity')).body.code).toBe('validation_failed');
});

it('sends security headers and forbids caching by default', async () => {
  expect((await server.guest.get('/health')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

it('logs the route of a request without its query string', async () => {
  await server.guest.get('/health?plate=K48213');

  await expect.poll(() => server.logLines.at(-1)).toContain('"route":"/health"');
  expect(server.logLines.join()).not.toContain('K48213');
});

it('logs the code of a MySQL error without the values of its statement', async () => {
  const user = await server.signIn();
  const otherUser = await server.signIn();
  const duplicateUpdate = server.database
    .updateTable('users')
    .set({ email: user.identifier })
    .where('id', '=', otherUser.id);

  await duplicateUpdate.execute().catch((error) => server.app.log.error({ err: error }, 'failed'));

  expect(server.logLines.join()).toContain('ER_DUP_ENTRY');
  expect(server.logLines.join()).not.toContain(user.identifier);
});
