import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../errors/api-error.js';
import { createAuthenticator } from '../modules/auth/authenticator.js';
import type { Session } from '../modules/auth/sessions.js';

/**
 * - `public`: the token is ignored.
 * - `optional`: a token is not required, but one that is sent must be valid.
 * - `account`: a session is required. This is the default.
 * - `identity`: the user must also have verified a national ID.
 * - `national`: the verified user must also be a national.
 */
type Access = 'public' | 'optional' | 'account' | 'identity' | 'national';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

export function getSession(request: Pick<FastifyRequest, 'session'>): Session {
  if (!request.session) {
    throw new ApiError('unauthorized', 'The bearer token is missing, unknown or expired');
  }
  return request.session;
}

/** Returns the gateway's identifier of the verified person behind the session. */
export function getSubjectId(request: Pick<FastifyRequest, 'session'>): string {
  const { subjectId } = getSession(request);
  if (subjectId === null) {
    throw new ApiError('forbidden', 'The route requires a verified national ID');
  }
  return subjectId;
}

export const authenticationPlugin = fastifyPlugin(async (app) => {
  const authenticateToken = createAuthenticator(app.dependencies);
  app.decorateRequest('session', null);

  app.addHook('onRequest', async (request) => {
    const { access = 'account' } = request.routeOptions.config;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (request.is404 || access === 'public' || (access === 'optional' && !token)) {
      return;
    }

    request.session = token ? await authenticateToken(token) : null;
    const session = getSession(request);
    if (access === 'identity') {
      getSubjectId(request);
    }
    if (access === 'national' && !session.isNational) {
      throw new ApiError('forbidden', 'The route requires isNational to be true');
    }
  });
});
