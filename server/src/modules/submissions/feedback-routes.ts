import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { PageOf, PageQuery } from '../../database/pagination.js';
import { getSession } from '../../plugins/authentication.js';
import { IdParams } from '../../schemas/common.js';
import { createSubmission, SUBMISSION_ROUTE_CONFIG } from './create-submission.js';
import { getSubmission, listSubmissions } from './repository.js';
import { FeedbackInput, FeedbackTicket } from './schemas.js';

const feedbackRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database } = app.dependencies;

  app.post(
    '/feedback',
    {
      config: SUBMISSION_ROUTE_CONFIG,
      schema: {
        operationId: 'createFeedbackTicket',
        tags: ['feedback'],
        summary: 'Send feedback or a complaint, at most once per id',
        body: FeedbackInput,
        response: { 201: FeedbackTicket },
      },
    },
    (request, reply) => {
      reply.code(201);
      return createSubmission(app.dependencies, getSession(request).userId, 'ticket', {
        ...request.body,
        category: request.body.type,
      });
    },
  );

  app.get(
    '/feedback',
    {
      schema: {
        operationId: 'listFeedbackTickets',
        tags: ['feedback'],
        summary: "List the user's tickets, newest first",
        querystring: PageQuery,
        response: { 200: PageOf(FeedbackTicket) },
      },
    },
    (request) => listSubmissions(database, getSession(request).userId, 'ticket', request.query),
  );

  app.get(
    '/feedback/:id',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'getFeedbackTicket',
        tags: ['feedback'],
        summary: 'Get a ticket',
        params: IdParams,
        response: { 200: FeedbackTicket },
      },
    },
    (request) => getSubmission(database, getSession(request).userId, 'ticket', request.params.id),
  );
};

export default feedbackRoutes;
