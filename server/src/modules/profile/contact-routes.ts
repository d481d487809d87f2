import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { normalizeContact } from '../../input/identifiers.js';
import { getSession } from '../../plugins/authentication.js';
import { CONTACT_CODE_ERROR_CODES, sendContactCode } from '../auth/contact-code.js';
import { CodeRequest, CodeVerification, IssuedCode } from '../auth/schemas.js';
import { VERIFY_CODE_ERROR_CODES, verifyCode } from '../auth/verify-code.js';
import { assertContactIsNew, changeContact } from './change-contact.js';
import { getUser } from './repository.js';
import { User } from './schemas.js';

const contactRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;
  const { database } = dependencies;

  app.post(
    '/me/contact/code',
    {
      config: { rateLimit: 'link', errorCodes: [...CONTACT_CODE_ERROR_CODES, 'contact_unchanged'] },
      schema: {
        operationId: 'requestContactCode',
        tags: ['profile'],
        summary: 'Send a code to a new email address or mobile number',
        description: 'The response is the same whether or not another account has the value.',
        body: CodeRequest,
        response: { 200: IssuedCode },
      },
    },
    async (request) => {
      const user = await getUser(database, getSession(request).userId);
      const { identifier, language = user.language } = request.body;
      assertContactIsNew(user, normalizeContact(identifier));
      return sendContactCode(dependencies, {
        scope: { purpose: 'contact_change', userId: user.id },
        identifier,
        language,
        ipAddress: request.ip,
      });
    },
  );

  app.post(
    '/me/contact/verify',
    {
      config: { errorCodes: [...VERIFY_CODE_ERROR_CODES, 'contact_in_use'] },
      schema: {
        operationId: 'verifyContactCode',
        tags: ['profile'],
        summary: 'Save the email address or mobile number to which the code was sent',
        body: CodeVerification,
        response: { 200: User },
      },
    },
    async (request) => {
      const { userId } = getSession(request);
      const scope = { purpose: 'contact_change', userId } as const;
      const { identifier } = await verifyCode(dependencies, scope, request.body);
      await changeContact(dependencies, userId, normalizeContact(identifier));
      return getUser(database, userId);
    },
  );
};

export default contactRoutes;
