import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { sql } from 'kysely';
import { Type } from 'typebox';
import { createServiceUnavailableError } from '../../errors/unavailable.js';

const healthCheckRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getHealth',
        tags: ['health-check'],
        summary: 'Report whether this replica reaches MySQL',
        response: { 200: Type.Object({ status: Type.Literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await sql`SELECT 1`.execute(app.dependencies.database);
        return { status: 'ok' as const };
      } catch (error) {
        request.log.error({ err: error }, 'health check failed');
        throw createServiceUnavailableError('The database did not answer SELECT 1');
      }
    },
  );
};

export default healthCheckRoutes;
