import createClient, { type Client } from 'openapi-fetch';
import { sessionStore } from '@/stores/session-store';
import type { Schema } from '@/types/api';
import type { paths } from '@/types/api.generated';
import { ApiError } from './api-error';
import { sendRequest } from './send-request';

export type ApiClient = Client<paths>;

function getAuthorizationHeader(): string | undefined {
  const { session } = sessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy in front of the API answers in its own format.
  if (!response.headers.get('content-type')?.startsWith('application/problem+json')) {
    const code = response.status === 413 ? 'payload_too_large' : 'service_unavailable';
    return new ApiError(code, { status: response.status });
  }
  const problem = (await response.json()) as Schema<'Problem'>;
  return new ApiError(problem.code, problem);
}

/** Every method of the client rejects with an ApiError unless the status is 2xx. */
export function createApiClient(apiUrl: string, onSessionExpired: () => Promise<void>): ApiClient {
  const client = createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
  client.use({
    onRequest({ request }) {
      const authorization = getAuthorizationHeader();
      if (authorization && !request.headers.has('authorization')) {
        request.headers.set('authorization', authorization);
      }
    },
    async onResponse({ request, response }) {
      if (response.ok) {
        return;
      }
      const error = await readApiError(response);
      // A late response to an earlier session must not end the current one.
      const isCurrentSession = request.headers.get('authorization') === getAuthorizationHeader();
      if (error.code === 'unauthorized' && isCurrentSession) {
        await onSessionExpired();
      }
      throw error;
    },
  });
  return client;
}

/** Returns the body of a request. It is always present, since a failed request rejects. */
export async function getResponseBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  return (await request).data as Body;
}
