import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { ListOf } from '../../schemas/builders.js';
import { Directory, DIRECTORY_TTL_SECONDS, listDistinctOptions } from '../directory/directory.js';
import { DirectoryEntryParams, DirectoryOption, DirectoryPageOf } from '../directory/schemas.js';
import { Institution, listInstitutions } from './gateway.js';
import {
  createInstitutionCriteria,
  InstitutionQuery,
  InstitutionTypeQuery,
  listMatchingLevels,
} from './search-criteria.js';

const educationRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: DIRECTORY_TTL_SECONDS });
  const institutions = new Directory(
    app.publicData.createLoader(listInstitutions, DIRECTORY_TTL_SECONDS),
    ({ name, area }) => [name, area.name],
  );

  app.get(
    '/institutions',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'searchInstitutions',
        tags: ['education'],
        summary: 'Search schools or universities by name or area',
        description: 'An item holds only the levels that match level and the fee range.',
        querystring: InstitutionQuery,
        response: { 200: DirectoryPageOf(Institution) },
      },
    },
    async ({ query }) => {
      const page = await institutions.searchEntries(query, createInstitutionCriteria(query));
      const items = page.items.map((item) => ({
        ...item,
        levels: listMatchingLevels(item, query),
      }));
      return { ...page, items };
    },
  );

  app.get(
    '/institutions/:id',
    {
      config: { access: 'public', errorCodes: ['not_found', 'agency_unavailable'] },
      schema: {
        operationId: 'getInstitution',
        tags: ['education'],
        summary: 'Get a school or university',
        params: DirectoryEntryParams,
        response: { 200: Institution },
      },
    },
    ({ params }) => institutions.getEntry(params.id),
  );

  app.get(
    '/institution-areas',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listInstitutionAreas',
        tags: ['education'],
        summary: 'List the areas that have an institution of one type',
        querystring: InstitutionTypeQuery,
        response: { 200: ListOf(DirectoryOption) },
      },
    },
    async ({ query }) => {
      const areas = (await institutions.listEntries())
        .filter(({ institutionType }) => institutionType === query.institutionType)
        .map(({ area }) => area);
      return { items: listDistinctOptions(areas) };
    },
  );
};

export default educationRoutes;
