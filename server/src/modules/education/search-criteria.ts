import { Type, type Static } from 'typebox';
import { StringEnum } from '../../schemas/builders.js';
import { AgencyReference, BalanceFils } from '../../schemas/common.js';
import { matchesFilter, type SearchCriteria } from '../directory/directory.js';
import { DirectoryQuery } from '../directory/schemas.js';
import {
  Curriculum,
  EducationLevel,
  InstitutionRating,
  InstitutionType,
  RATINGS,
  type Institution,
} from './gateway.js';

export const InstitutionTypeQuery = Type.Object({ institutionType: InstitutionType });

export const InstitutionQuery = Type.Object({
  ...DirectoryQuery.properties,
  ...InstitutionTypeQuery.properties,
  rating: Type.Optional(InstitutionRating),
  curriculum: Type.Optional(Curriculum),
  level: Type.Optional(EducationLevel),
  areaId: Type.Optional(AgencyReference),
  minFeeFils: Type.Optional(BalanceFils),
  maxFeeFils: Type.Optional(BalanceFils),
  sort: Type.Optional(StringEnum(['name', 'best_rating', 'lowest_fee', 'highest_fee'])),
});
type InstitutionQuery = Static<typeof InstitutionQuery>;

/** Fees differ by level, so one level must satisfy both `level` and the fee range. */
export function listMatchingLevels(
  { levels }: Institution,
  query: InstitutionQuery,
): Institution['levels'] {
  const { minFeeFils = 0, maxFeeFils = Infinity } = query;
  return levels.filter(
    ({ level, annualFeeFils }) =>
      matchesFilter(query.level, [level]) &&
      annualFeeFils >= minFeeFils &&
      annualFeeFils <= maxFeeFils,
  );
}

function getStartingFeeFils(institution: Institution, query: InstitutionQuery): number {
  return Math.min(...listMatchingLevels(institution, query).map((level) => level.annualFeeFils));
}

function getSortValue(institution: Institution, query: InstitutionQuery): number {
  switch (query.sort ?? 'name') {
    case 'name':
      return 0;
    case 'best_rating':
      return RATINGS.indexOf(institution.rating);
    case 'lowest_fee':
      return getStartingFeeFils(institution, query);
    case 'highest_fee':
      return -getStartingFeeFils(institution, query);
  }
}

export function createInstitutionCriteria(query: InstitutionQuery): SearchCriteria<Institution> {
  return {
    matchesFilters: (institution) =>
      institution.institutionType === query.institutionType &&
      matchesFilter(query.rating, [institution.rating]) &&
      matchesFilter(query.curriculum, [institution.curriculum]) &&
      matchesFilter(query.areaId, [institution.area.id]) &&
      listMatchingLevels(institution, query).length > 0,
    getSortValue: (institution) => getSortValue(institution, query),
  };
}
