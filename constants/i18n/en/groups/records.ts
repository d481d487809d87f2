export { identity } from '../identity';
export { visas } from '../visas';
export { tenancy } from '../tenancy';
export { licences } from '../licences';
export { housingApplications } from '../housing-applications';
export { calculators } from '../calculators';
