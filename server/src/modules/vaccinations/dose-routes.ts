import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { IdParams } from '../../schemas/common.js';
import { Child, DoseParams, DoseUpdate } from './schemas.js';
import { markPastDosesGiven, setGivenDate } from './service.js';

const doseRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.patch(
    '/children/:id/doses/:doseId',
    {
      config: { errorCodes: ['not_found', 'given_date_in_future', 'given_date_before_birth'] },
      schema: {
        operationId: 'updateDose',
        tags: ['vaccinations'],
        summary: 'Mark a dose as given, or undo that with a null givenDate',
        params: DoseParams,
        body: DoseUpdate,
        response: { 200: Child },
      },
    },
    (request) => {
      const key = { userId: getSession(request).userId, childId: request.params.id };
      return setGivenDate(app.dependencies, key, request.params.doseId, request.body.givenDate);
    },
  );

  app.post(
    '/children/:id/past-doses',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'markPastDosesGiven',
        tags: ['vaccinations'],
        summary: 'Mark every overdue dose as given on its due date',
        params: IdParams,
        response: { 200: Child },
      },
    },
    (request) => {
      const key = { userId: getSession(request).userId, childId: request.params.id };
      return markPastDosesGiven(app.dependencies, key);
    },
  );
};

export default doseRoutes;
