import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ApiError } from '../../errors/api-error.js';
import { normalizeCaseNumber } from '../../input/file-numbers.js';
import { TypedIdentifier } from '../../schemas/common.js';
import { searchCourtCases } from './gateway.js';

const courtCaseRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/court-cases',
    {
      config: {
        rateLimit: 'lookup',
        errorCodes: ['case_number_invalid', 'not_found', 'agency_unavailable'],
      },
      schema: {
        operationId: 'searchCourtCases',
        tags: ['court-cases'],
        summary: searchCourtCases.summary,
        querystring: Type.Object({ number: TypedIdentifier }),
        response: { 200: searchCourtCases.response },
      },
    },
    async (request) => {
      const number = normalizeCaseNumber(request.query.number);
      const { items } = await app.dependencies.agencyGateway.call(searchCourtCases, { number });
      if (items.length === 0) {
        throw new ApiError('not_found', 'No court has a case with this number');
      }
      return { items };
    },
  );
};

export default courtCaseRoutes;
