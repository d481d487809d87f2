import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { httpCachingPlugin } from '../../plugins/http-caching.js';
import { ListOf } from '../../schemas/builders.js';
import { Directory, DIRECTORY_TTL_SECONDS, listDistinctOptions } from '../directory/directory.js';
import { DirectoryEntryParams, DirectoryOption, DirectoryPageOf } from '../directory/schemas.js';
import { Doctor, HealthFacility, listDoctors, listHealthFacilities } from './gateway.js';
import {
  createDoctorCriteria,
  createFacilityCriteria,
  DoctorQuery,
  FacilityQuery,
} from './search-criteria.js';

const healthDirectoryRoutes: FastifyPluginAsyncTypebox = async (app) => {
  await app.register(httpCachingPlugin, { maxAgeSeconds: DIRECTORY_TTL_SECONDS });
  const doctors = new Directory(
    app.publicData.createLoader(listDoctors, DIRECTORY_TTL_SECONDS),
    ({ name, specialty, facility }) => [name, specialty.name, facility.name, facility.area.name],
  );
  const facilities = new Directory(
    app.publicData.createLoader(listHealthFacilities, DIRECTORY_TTL_SECONDS),
    (facility) => [facility, facility.area, ...facility.specialties].map(({ name }) => name),
  );

  app.get(
    '/doctors',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'searchDoctors',
        tags: ['health-directory'],
        summary: 'Search doctors by name, specialty, facility or area',
        querystring: DoctorQuery,
        response: { 200: DirectoryPageOf(Doctor) },
      },
    },
    ({ query }) => doctors.searchEntries(query, createDoctorCriteria(query)),
  );

  app.get(
    '/doctors/:id',
    {
      config: { access: 'public', errorCodes: ['not_found', 'agency_unavailable'] },
      schema: {
        operationId: 'getDoctor',
        tags: ['health-directory'],
        summary: 'Get a doctor',
        params: DirectoryEntryParams,
        response: { 200: Doctor },
      },
    },
    ({ params }) => doctors.getEntry(params.id),
  );

  app.get(
    '/health-facilities',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'searchHealthFacilities',
        tags: ['health-directory'],
        summary: 'Search clinics and hospitals by name, specialty or area',
        querystring: FacilityQuery,
        response: { 200: DirectoryPageOf(HealthFacility) },
      },
    },
    ({ query }) => facilities.searchEntries(query, createFacilityCriteria(query)),
  );

  app.get(
    '/health-facilities/:id',
    {
      config: { access: 'public', errorCodes: ['not_found', 'agency_unavailable'] },
      schema: {
        operationId: 'getHealthFacility',
        tags: ['health-directory'],
        summary: 'Get a clinic or hospital',
        params: DirectoryEntryParams,
        response: { 200: HealthFacility },
      },
    },
    ({ params }) => facilities.getEntry(params.id),
  );

  app.get(
    '/specialties',
    {
      config: { access: 'public', errorCodes: ['agency_unavailable'] },
      schema: {
        operationId: 'listSpecialties',
        tags: ['health-directory'],
        summary: 'List the specialties that at least one facility offers',
        response: { 200: ListOf(DirectoryOption) },
      },
    },
    async () => {
      const specialties = (await facilities.listEntries()).flatMap((entry) => entry.specialties);
      return { items: listDistinctOptions(specialties) };
    },
  );
};

export default healthDirectoryRoutes;
