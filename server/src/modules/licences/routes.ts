import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession, getSubjectId } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { Quote } from '../quotes/schemas.js';
import { Licence, LicenceRequest } from './schemas.js';
import { createLicenceRenewalQuote, listLicences, lookUpLicence } from './service.js';

const licenceRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;

  app.get(
    '/licences',
    {
      config: { access: 'identity', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listLicences',
        tags: ['licences'],
        summary: "List the user's trade licences, by expiry",
        response: { 200: ListOf(Licence) },
      },
    },
    async (request) => ({
      items: await listLicences(dependencies, getSession(request).userId, getSubjectId(request)),
    }),
  );

  app.get(
    '/licences/lookup',
    {
      config: {
        rateLimit: 'lookup',
        errorCodes: ['trade_licence_number_invalid', 'not_found', 'agency_unavailable'],
      },
      schema: {
        operationId: 'lookUpLicence',
        tags: ['licences'],
        summary: 'Find a trade licence by its number',
        querystring: LicenceRequest,
        response: { 200: Licence },
      },
    },
    ({ query }) => lookUpLicence(dependencies, query.number),
  );

  app.post(
    '/licences/renewal-quotes',
    {
      config: {
        rateLimit: 'lookup',
        errorCodes: ['trade_licence_number_invalid', 'licence_not_renewable', 'agency_unavailable'],
      },
      schema: {
        operationId: 'createLicenceRenewalQuote',
        tags: ['licences'],
        summary: 'Price the renewal of a trade licence',
        body: LicenceRequest,
        response: { 201: Quote },
      },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      const quote = await createLicenceRenewalQuote(dependencies, userId, request.body.number);
      return reply.code(201).send(quote);
    },
  );
};

export default licenceRoutes;
