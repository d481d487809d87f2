import { Type } from 'typebox';
import { defineGatewayOperation } from '../../gateway/operation.js';
import { ListOf } from '../../schemas/builders.js';
import { AgencyReference } from '../../schemas/common.js';
import { SubjectSearch } from '../identity/schemas.js';
import { TenancyDetails } from './schemas.js';

export const searchTenancyContracts = defineGatewayOperation({
  method: 'POST',
  path: '/tenancy-contracts/search',
  summary: 'List the tenancy contracts of the given people',
  agency: 'land',
  request: SubjectSearch,
  response: ListOf(Type.Object({ subjectId: AgencyReference, ...TenancyDetails.properties })),
});
