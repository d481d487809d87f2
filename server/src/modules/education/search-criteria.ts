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
function hasMatchingLevel({ levels }: Institution, query: InstitutionQuery): boolean {
  const { minFeeFils = 0, maxFeeFils = Infinity } = query;
  return levels.some(
    ({ level, annualFeeFils }) =>
      matchesFilter(query.level, [level]) &&
      annualFeeFils >= minFeeFils &&
      annualFeeFils <= maxFeeFils,
  );
}

function getStartingFeeFils({ levels }: Institution): number {
  return Math.min(...levels.map(({ annualFeeFils }) => annualFeeFils));
}

type Sort = NonNullable<InstitutionQuery['sort']>;

const SORT_VALUE_GETTERS: Record<Sort, (institution: Institution) => number> = {
  name: () => 0,
  best_rating: (institution) => RATINGS.indexOf(institution.rating),
  lowest_fee: getStartingFeeFils,
  highest_fee: (institution) => -getStartingFeeFils(institution),
};

export function createInstitutionCriteria(query: InstitutionQuery): SearchCriteria<Institution> {
  return {
    matchesFilters: (institution) =>
      institution.institutionType === query.institutionType &&
      matchesFilter(query.rating, [institution.rating]) &&
      matchesFilter(query.curriculum, [institution.curriculum]) &&
      matchesFilter(query.areaId, [institution.area.id]) &&
      hasMatchingLevel(institution, query),
    getSortValue: SORT_VALUE_GETTERS[query.sort ?? 'name'],
  };
}
