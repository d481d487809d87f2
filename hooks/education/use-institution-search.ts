import { useQuery } from '@tanstack/react-query';
import { CURRICULA, FEE_BOUNDS_FILS, LEVELS, RATINGS } from '@/constants/education';
import { useDependencies } from '@/context/dependencies';
import { PUBLIC_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import type { InstitutionQuery } from '@/types/directory';
import { listSelectOptions } from '@/utils/select-options';
import { useDirectorySearch, type DirectorySearch } from '../directory/use-directory-search';
import { useLocale } from '../use-locale';

type Institution = Schema<'Institution'>;

export function useInstitutionSearch(
  institutionType: Institution['institutionType'],
): DirectorySearch<Institution> {
  const { api, client } = useDependencies();
  const { t, language } = useLocale();
  const areaRequest = { params: { query: { institutionType } } };
  const { data: areas } = useQuery(
    api.queryOptions('get', '/institution-areas', areaRequest, PUBLIC_QUERY),
  );
  const search = useDirectorySearch<InstitutionQuery, Institution>({
    cacheName: 'institutions',
    initialQuery: { institutionType, sort: 'name' },
    sorts: ['name', 'best_rating', 'lowest_fee', 'highest_fee'],
    fetchPage: (query, signal) => client.GET('/institutions', { params: { query }, signal }),
  });
  const { bindParameter } = search;
  const { minFeeFils = 0, maxFeeFils } = search.query;

  const filters = [
    bindParameter(
      'rating',
      t('education.rating'),
      RATINGS.map((value) => ({ value, label: t(`education.ratings.${value}`) })),
    ),
    bindParameter(
      'curriculum',
      t('education.curriculum'),
      CURRICULA[institutionType].map((value) => ({
        value,
        label: t(`education.curricula.${value}`),
      })),
    ),
    bindParameter(
      'level',
      t('education.level'),
      LEVELS[institutionType].map((value) => ({ value, label: t(`education.levels.${value}`) })),
    ),
    bindParameter('areaId', t('common.area'), listSelectOptions(areas?.items ?? [], language)),
    // Each bound offers only the amounts that leave a range with the other.
    bindParameter(
      'minFeeFils',
      t('education.minFee'),
      FEE_BOUNDS_FILS.filter((feeFils) => feeFils < (maxFeeFils ?? Infinity)).map((feeFils) => ({
        value: feeFils,
        label: t('education.feeFrom', { feeFils }),
      })),
    ),
    bindParameter(
      'maxFeeFils',
      t('education.maxFee'),
      FEE_BOUNDS_FILS.filter((feeFils) => feeFils > minFeeFils).map((feeFils) => ({
        value: feeFils,
        label: t('education.feeUpTo', { feeFils }),
      })),
    ),
  ];
  return { ...search, filters };
}
