import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSession } from '../../plugins/authentication.js';
import { ListOf } from '../../schemas/builders.js';
import { IdParams, NoContent } from '../../schemas/common.js';
import { getCityDate } from '../../utils/city-date.js';
import { getVaccinationSchedule } from './gateway.js';
import { deleteChild, listChildren } from './repository.js';
import { Child, ChildRequest } from './schemas.js';
import { addChild, updateChild } from './service.js';

const SCHEDULE_TTL_SECONDS = 3600;

const CHILD_REQUEST_ERROR_CODES = [
  'child_name_required',
  'birth_date_in_future',
  'birth_date_too_early',
] as const;

const childRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { database, clock } = app.dependencies;
  const loadSchedule = app.publicData.createLoader(getVaccinationSchedule, SCHEDULE_TTL_SECONDS);

  app.get(
    '/children',
    {
      schema: {
        operationId: 'listChildren',
        tags: ['vaccinations'],
        summary: "List the user's children with their doses",
        response: { 200: ListOf(Child) },
      },
    },
    async (request) => ({
      items: await listChildren(database, getSession(request).userId, getCityDate(clock.now())),
    }),
  );

  app.post(
    '/children',
    {
      config: {
        rateLimit: 'submission',
        errorCodes: [...CHILD_REQUEST_ERROR_CODES, 'limit_reached', 'agency_unavailable'],
      },
      schema: {
        operationId: 'addChild',
        tags: ['vaccinations'],
        summary: "Add a child, and generate doses from the health authority's schedule",
        description: 'A repeat of the same name and birthDate returns the stored child.',
        body: ChildRequest,
        response: { 201: Child },
      },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      const { items: schedule } = await loadSchedule({});
      return reply.code(201).send(await addChild(app.dependencies, userId, request.body, schedule));
    },
  );

  app.put(
    '/children/:id',
    {
      config: { errorCodes: [...CHILD_REQUEST_ERROR_CODES, 'not_found'] },
      schema: {
        operationId: 'updateChild',
        tags: ['vaccinations'],
        summary: "Correct a child's name or birth date, which moves the due dates",
        params: IdParams,
        body: ChildRequest,
        response: { 200: Child },
      },
    },
    (request) => {
      const key = { userId: getSession(request).userId, childId: request.params.id };
      return updateChild(app.dependencies, key, request.body);
    },
  );

  app.delete(
    '/children/:id',
    {
      config: { errorCodes: ['not_found'] },
      schema: {
        operationId: 'deleteChild',
        tags: ['vaccinations'],
        summary: 'Remove a child with every dose',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const key = { userId: getSession(request).userId, childId: request.params.id };
      await deleteChild(database, key);
      return reply.code(204).send(null);
    },
  );
};

export default childRoutes;
