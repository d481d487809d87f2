import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { PageOf, PageQuery } from '../../database/pagination.js';
import { getSession } from '../../plugins/authentication.js';
import { IdParams } from '../../schemas/common.js';
import { createSubmission, SUBMISSION_ROUTE_CONFIG } from './create-submission.js';
import { getSubmission, listSubmissions } from './repository.js';
import { ViolationInput, ViolationReport } from './schemas.js';

const violationRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database } = app.dependencies;

  app.post(
    '/violations',
    {
      config: SUBMISSION_ROUTE_CONFIG,
      schema: {
        operationId: 'createViolationReport',
        tags: ['violations'],
        summary: 'Report a violation to the police, at most once per id',
        body: ViolationInput,
        response: { 201: ViolationReport },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createSubmission(app.dependencies, getSession(request).userId, 'violation', {
        ...request.body,
        agency: 'police',
      });
    },
  );

  app.get(
    '/violations',
    {
      schema: {
        operationId: 'listViolationReports',
        tags: ['violations'],
        summary: "List the user's violation reports, newest first",
        querystring: PageQuery,
        response: { 200: PageOf(ViolationReport) },
      },
    },
    (request) => listSubmissions(database, getSession(request).userId, 'violation', request.query),
  );

  app.get(
    '/violations/:id',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'getViolationReport',
        tags: ['violations'],
        summary: 'Get a violation report',
        params: IdParams,
        response: { 200: ViolationReport },
      },
    },
    (request) =>
      getSubmission(database, getSession(request).userId, 'violation', request.params.id),
  );
};

export default violationRoutes;
