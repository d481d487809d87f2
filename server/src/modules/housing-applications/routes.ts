import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getSubjectId } from '../../plugins/authentication.js';
import { searchHousingApplications } from './gateway.js';

const housingApplicationRoutes: FastifyPluginAsyncTypebox = async (app) => {
  const { agencyGateway } = app.dependencies;

  app.get(
    '/housing-applications',
    {
      config: { access: 'national', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listHousingApplications',
        tags: ['housing-applications'],
        summary: "List the user's housing applications, newest first",
        response: { 200: searchHousingApplications.response },
      },
    },
    (request) =>
      agencyGateway.call(searchHousingApplications, { subjectId: getSubjectId(request) }),
  );
};

export default housingApplicationRoutes;
