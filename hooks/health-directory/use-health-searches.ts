import { useQuery } from '@tanstack/react-query';
import { FACILITY_TYPES } from '@/constants/health-directory';
import { useDependencies } from '@/context/dependencies';
import { PUBLIC_QUERY } from '@/services/query-client';
import type { Schema } from '@/types/api';
import type { DirectoryControl, DoctorQuery, FacilityQuery } from '@/types/directory';
import { listSelectOptions } from '@/utils/select-options';
import {
  useDirectorySearch,
  type BindParameter,
  type DirectorySearch,
} from '../directory/use-directory-search';
import { useLocale } from '../use-locale';

type HealthFilters = Pick<DoctorQuery, 'specialtyId' | 'facilityType'>;

function useHealthFilters(bindParameter: BindParameter<HealthFilters>): DirectoryControl[] {
  const { api } = useDependencies();
  const { t, language } = useLocale();
  const { data: specialties } = useQuery(api.queryOptions('get', '/specialties', {}, PUBLIC_QUERY));

  return [
    bindParameter(
      'specialtyId',
      t('healthDirectory.specialty'),
      listSelectOptions(specialties?.items ?? [], language),
    ),
    bindParameter(
      'facilityType',
      t('healthDirectory.facilityType'),
      FACILITY_TYPES.map((value) => ({
        value,
        label: t(`healthDirectory.facilityTypes.${value}`),
      })),
    ),
  ];
}

export function useDoctorSearch(): DirectorySearch<Schema<'Doctor'>> {
  const { client } = useDependencies();
  const search = useDirectorySearch<DoctorQuery, Schema<'Doctor'>>({
    cacheName: 'doctors',
    initialQuery: { sort: 'most_experience' },
    sorts: ['most_experience', 'name'],
    fetchPage: (query, signal) => client.GET('/doctors', { params: { query }, signal }),
  });
  return { ...search, filters: useHealthFilters(search.bindParameter) };
}

export function useFacilitySearch(): DirectorySearch<Schema<'HealthFacility'>> {
  const { client } = useDependencies();
  const search = useDirectorySearch<FacilityQuery, Schema<'HealthFacility'>>({
    cacheName: 'health-facilities',
    initialQuery: { sort: 'name' },
    sorts: ['name', 'most_specialties'],
    fetchPage: (query, signal) => client.GET('/health-facilities', { params: { query }, signal }),
  });
  return { ...search, filters: useHealthFilters(search.bindParameter) };
}
