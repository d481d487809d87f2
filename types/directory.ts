import type { Schema } from './api';
import type { operations } from './api.generated';

export type DoctorQuery = NonNullable<operations['searchDoctors']['parameters']['query']>;
export type FacilityQuery = NonNullable<
  operations['searchHealthFacilities']['parameters']['query']
>;
export type InstitutionQuery = operations['searchInstitutions']['parameters']['query'];

export type DirectorySort = NonNullable<(DoctorQuery | FacilityQuery | InstitutionQuery)['sort']>;

/** A facility or institution, which the user can call or route to. */
export type DirectorySite = Pick<
  Schema<'Institution'>,
  'id' | 'name' | 'area' | 'phone' | 'lat' | 'lng'
>;

export interface FilterOption<Value> {
  value: Value;
  label: string;
}

/** One filter, or the sort order, as the props of a SelectField. An unset filter's value is ''. */
export interface DirectoryControl {
  label: string;
  options: FilterOption<string>[];
  value: string;
  onChange: (value: string) => void;
}
