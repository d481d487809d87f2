import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { getSession, getSubjectId } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { TypedIdentifier } from '../../schemas/common.js';
import { TrackedVisaApplication, Visa, VisaApplication } from './schemas.js';
import { listVisas } from './service.js';
import { listTrackedApplications, MAX_TRACKED_APPLICATIONS, trackApplication } from './tracking.js';

const visaRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { dependencies } = app;

  app.get(
    '/visas',
    {
      config: { access: 'identity', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listVisas',
        tags: ['visas'],
        summary: 'List the visas and entry permits of the user and their dependants, active first',
        response: { 200: ListOf(Visa) },
      },
    },
    async (request) => ({
      items: await listVisas(dependencies, getSession(request).userId, getSubjectId(request)),
    }),
  );

  app.get(
    '/tracked-visa-applications',
    {
      schema: {
        operationId: 'listTrackedVisaApplications',
        tags: ['visas'],
        summary: 'List the applications that the user tracks',
        response: { 200: ListOf(TrackedVisaApplication) },
      },
    },
    async (request) => ({
      items: await listTrackedApplications(dependencies.database, getSession(request).userId),
    }),
  );

  app.post(
    '/tracked-visa-applications',
    {
      config: {
        rateLimit: 'lookup',
        errorCodes: ['visa_number_invalid', 'not_found', 'agency_unavailable'],
      },
      schema: {
        operationId: 'trackVisaApplication',
        tags: ['visas'],
        summary: 'Get an application by its number, and be notified of its status changes',
        description: `A user tracks their ${MAX_TRACKED_APPLICATIONS} most recent numbers.`,
        body: Type.Object({ number: TypedIdentifier }),
        response: { 200: VisaApplication },
      },
    },
    (request) => trackApplication(dependencies, getSession(request).userId, request.body.number),
  );
};

export default visaRoutes;
