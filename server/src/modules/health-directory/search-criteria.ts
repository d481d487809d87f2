import { Type, type Static } from 'typebox';
import { StringEnum } from '../../schemas/builders.js';
import { AgencyReference } from '../../schemas/common.js';
import { matchesFilter, type SearchCriteria } from '../directory/directory.js';
import { DirectoryQuery } from '../directory/schemas.js';
import { FacilityType, type Doctor, type HealthFacility } from './gateway.js';

const healthQueryProperties = {
  ...DirectoryQuery.properties,
  specialtyId: Type.Optional(AgencyReference),
  facilityType: Type.Optional(FacilityType),
};

export const DoctorQuery = Type.Object({
  ...healthQueryProperties,
  sort: Type.Optional(StringEnum(['name', 'most_experience'])),
});

export const FacilityQuery = Type.Object({
  ...healthQueryProperties,
  sort: Type.Optional(StringEnum(['name', 'most_specialties'])),
});

export function createDoctorCriteria(query: Static<typeof DoctorQuery>): SearchCriteria<Doctor> {
  return {
    matchesFilters: ({ specialty, facility }) =>
      matchesFilter(query.specialtyId, [specialty.id]) &&
      matchesFilter(query.facilityType, [facility.facilityType]),
    getSortValue: ({ experienceYears }) =>
      query.sort === 'most_experience' ? -experienceYears : 0,
  };
}

export function createFacilityCriteria(
  query: Static<typeof FacilityQuery>,
): SearchCriteria<HealthFacility> {
  return {
    matchesFilters: ({ specialties, facilityType }) => {
      const specialtyIds = specialties.map(({ id }) => id);
      return (
        matchesFilter(query.specialtyId, specialtyIds) &&
        matchesFilter(query.facilityType, [facilityType])
      );
    },
    getSortValue: ({ specialties }) =>
      query.sort === 'most_specialties' ? -specialties.length : 0,
  };
}
