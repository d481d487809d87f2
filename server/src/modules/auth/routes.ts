import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { normalizeContact } from '../../input/identifiers.js';
import { getSession } from '../../plugins/authentication.js';
import { NoContent } from '../../schemas/common.js';
import { getUser } from '../profile/repository.js';
import type { CodeScope } from './code-policy.js';
import { CONTACT_CODE_ERROR_CODES, sendContactCode } from './contact-code.js';
import { CodeRequest, IssuedCode, SignInRequest, SignInResult } from './schemas.js';
import { createSession, deleteSession } from './sessions.js';
import { findOrCreateUser } from './users.js';
import { VERIFY_CODE_ERROR_CODES, verifyCode } from './verify-code.js';

const SIGN_IN_SCOPE: CodeScope = { purpose: 'sign_in', userId: null };

const authRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;

  app.post(
    '/auth/code',
    {
      config: { access: 'public', errorCodes: CONTACT_CODE_ERROR_CODES },
      schema: {
        operationId: 'requestSignInCode',
        tags: ['auth'],
        summary: 'Send a sign-in code',
        description: 'A repeat before resendAt sends nothing and returns the same requestId.',
        body: CodeRequest,
        response: { 200: IssuedCode },
      },
    },
    ({ body, ip }) =>
      sendContactCode(dependencies, { ...body, scope: SIGN_IN_SCOPE, ipAddress: ip }),
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public', errorCodes: VERIFY_CODE_ERROR_CODES },
      schema: {
        operationId: 'verifySignInCode',
        tags: ['auth'],
        summary: 'Exchange a code for a session token, creating the user on a first sign-in',
        body: SignInRequest,
        response: { 200: SignInResult },
      },
    },
    async ({ body }) => {
      const { identifier, language } = await verifyCode(dependencies, SIGN_IN_SCOPE, body);
      const userId = await findOrCreateUser(dependencies, normalizeContact(identifier), language);
      const token = await createSession(dependencies, userId, body.deviceName);
      return { token, user: await getUser(dependencies.database, userId) };
    },
  );

  app.delete(
    '/auth/session',
    {
      schema: {
        operationId: 'signOut',
        tags: ['auth'],
        summary: 'End the current session',
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await deleteSession(dependencies, getSession(request));
      return reply.code(204).send(null);
    },
  );
};

export default authRoutes;
