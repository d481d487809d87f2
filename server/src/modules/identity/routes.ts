import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { CodeVerification } from '../auth/schemas.js';
import { VERIFY_CODE_ERROR_CODES } from '../auth/verify-code.js';
import { refreshUserIdentityRecords } from '../deadlines/refresh-records.js';
import { getUser } from '../profile/repository.js';
import { User } from '../profile/schemas.js';
import { IdentityCodeRequest, IssuedIdentityCode } from './schemas.js';
import { sendIdentityCode, verifyIdentity } from './service.js';

const identityRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;

  app.post(
    '/me/identity/code',
    {
      config: {
        rateLimit: 'lookup',
        errorCodes: [
          'national_id_invalid',
          'national_id_not_found',
          'code_locked',
          'code_delivery_failed',
          'agency_unavailable',
        ],
      },
      schema: {
        operationId: 'requestIdentityCode',
        tags: ['identity'],
        summary: 'Have the identity agency send a code to the holder of a national ID',
        body: IdentityCodeRequest,
        response: { 200: IssuedIdentityCode },
      },
    },
    (request) => {
      const { userId } = getSession(request);
      return sendIdentityCode(dependencies, { ...request.body, userId, ipAddress: request.ip });
    },
  );

  app.post(
    '/me/identity/verify',
    {
      config: { errorCodes: VERIFY_CODE_ERROR_CODES },
      schema: {
        operationId: 'verifyIdentityCode',
        tags: ['identity'],
        summary: 'Attach the national ID to the signed-in user',
        description: 'An account that had this ID loses it with its records, and is notified.',
        body: CodeVerification,
        response: { 200: User },
      },
    },
    async (request) => {
      const { userId } = getSession(request);
      await verifyIdentity(dependencies, userId, request.body);
      await refreshUserIdentityRecords(dependencies, userId);
      return getUser(dependencies.database, userId);
    },
  );
};

export default identityRoutes;
