import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { PageOf, PageQuery } from '../../database/pagination.js';
import { getSession, getSubjectId } from '../../plugins/authentication.js';
import { IdParams } from '../../schemas/common.js';
import { createSubmission, SUBMISSION_ROUTE_CONFIG } from './create-submission.js';
import { getSubmission, listSubmissions } from './repository.js';
import { MaintenanceInput, MaintenanceRequest } from './schemas.js';

const maintenanceRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database } = app.dependencies;

  app.post(
    '/maintenance-requests',
    {
      config: { ...SUBMISSION_ROUTE_CONFIG, access: 'national' },
      schema: {
        operationId: 'createMaintenanceRequest',
        tags: ['maintenance'],
        summary: 'Request home maintenance, at most once per id',
        body: MaintenanceInput,
        response: { 201: MaintenanceRequest },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createSubmission(app.dependencies, getSession(request).userId, 'maintenance', {
        ...request.body,
        agency: 'housing',
        subjectId: getSubjectId(request),
      });
    },
  );

  app.get(
    '/maintenance-requests',
    {
      config: { access: 'national' },
      schema: {
        operationId: 'listMaintenanceRequests',
        tags: ['maintenance'],
        summary: "List the user's maintenance requests, newest first",
        querystring: PageQuery,
        response: { 200: PageOf(MaintenanceRequest) },
      },
    },
    (request) =>
      listSubmissions(database, getSession(request).userId, 'maintenance', request.query),
  );

  app.get(
    '/maintenance-requests/:id',
    {
      config: { access: 'national', errorCodes: ['not_found'] },
      schema: {
        operationId: 'getMaintenanceRequest',
        tags: ['maintenance'],
        summary: 'Get a maintenance request',
        params: IdParams,
        response: { 200: MaintenanceRequest },
      },
    },
    (request) =>
      getSubmission(database, getSession(request).userId, 'maintenance', request.params.id),
  );
};

export default maintenanceRoutes;
